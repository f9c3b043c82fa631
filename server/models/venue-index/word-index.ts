import { TypedFastBitSet } from 'typedfastbitset';

/** Words are found through their runs of up to this many letters. */
const GRAM = 3;

/** A fragment held this often, such as a single letter, is worth remembering. */
const COMMON = 2000;
const REMEMBERED = 1000;

interface Word {
  text: string;
  slots: number[];
}

/** Which slots' texts contain a fragment of a word. A text is distinct words with spaces between. */
export class WordIndex {
  readonly #words = new Map<string, Word>();
  readonly #byGram = new Map<string, Word[]>();
  /** Kept true by `add` and `remove`. */
  readonly #common = new Map<string, TypedFastBitSet>();
  #lastSlot = 0;

  add(slot: number, text: string): void {
    this.#lastSlot = Math.max(this.#lastSlot, slot);
    for (const word of text.split(' '))
      if (!this.#words.get(word)?.slots.push(slot))
        this.#learn({ text: word, slots: [slot] });
    for (const [fragment, slots] of this.#common)
      if (text.includes(fragment)) slots.add(slot);
  }

  /** Reads the whole index, which takes milliseconds: venues change too seldom to keep each one's words for this. */
  remove(slot: number): void {
    for (const { slots } of this.#words.values()) {
      const place = slots.indexOf(slot);
      if (place >= 0) slots.splice(place, 1);
    }
    for (const slots of this.#common.values()) slots.remove(slot);
  }

  /** The caller must not change the set. */
  holding(fragment: string): TypedFastBitSet {
    const known = this.#common.get(fragment);
    if (known) return known;

    // Made at its full size, as growing would take longer than filling it.
    const holders = TypedFastBitSet.fromWords(
      new Uint32Array(1 + this.#lastSlot / 32),
    );
    let count = 0;
    for (const { text, slots } of this.#candidatesFor(fragment)) {
      if (fragment.length > GRAM && !text.includes(fragment)) continue;
      for (const slot of slots) holders.add(slot);
      count += slots.length;
    }
    if (count >= COMMON) {
      if (this.#common.size >= REMEMBERED) this.#common.clear();
      this.#common.set(fragment, holders);
    }
    return holders;
  }

  /** The words that share the fragment's rarest gram. */
  #candidatesFor(fragment: string): Word[] {
    const length = Math.min(GRAM, fragment.length);
    return Array.from(
      { length: fragment.length - length + 1 },
      (_, from) => this.#byGram.get(fragment.slice(from, from + length)) ?? [],
    ).reduce((fewest, words) =>
      words.length < fewest.length ? words : fewest,
    );
  }

  #learn(word: Word): void {
    const { text } = word;
    this.#words.set(text, word);
    for (let from = 0; from < text.length; from++) {
      for (let to = from + 1; to <= Math.min(from + GRAM, text.length); to++) {
        const gram = text.slice(from, to);
        const words = this.#byGram.get(gram);
        if (!words) this.#byGram.set(gram, [word]);
        else if (words.at(-1) !== word) words.push(word);
      }
    }
  }
}
