const NOTES_HZ = [880, 1318.5];
const NOTE_GAP_SEC = 0.16;
const RING_SEC = 0.9;

let audio: AudioContext | undefined;

/** A browser keeps a page silent until someone has clicked or typed in it. */
export function chimeIsBlocked(): boolean {
  // Safari before 16.4 and Firefox before 120 do not say.
  return navigator.userActivation?.hasBeenActive === false;
}

export function playChime(): void {
  if (chimeIsBlocked()) return;
  audio ??= new AudioContext();
  void audio.resume();

  for (const [index, frequency] of NOTES_HZ.entries()) {
    const start = audio.currentTime + index * NOTE_GAP_SEC;
    const note = new OscillatorNode(audio, { frequency });
    const volume = new GainNode(audio);
    volume.gain.setValueAtTime(0.2, start);
    volume.gain.exponentialRampToValueAtTime(0.001, start + RING_SEC);
    note.connect(volume).connect(audio.destination);
    note.start(start);
    note.stop(start + RING_SEC);
  }
}
