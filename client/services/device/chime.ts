// A phone announces a new request with a notification, and its own sound.
export function playChime(): void {}

export function chimeIsBlocked(): boolean {
  return false;
}
