import { TypedFastBitSet } from 'typedfastbitset';

/** Words are found through their runs of up to this many letters. */
const GRAM = 3;

/** A fragment held this often, such as a single letter, is worth remembering. */
const COMMON = 5000;
const REMEMBERED = 500;

interface Word {
  text: string;
  slots: number[];
}

function gramsOf(word: string, length: number): string[] {
  return Array.from({ length: word.length - length + 1 }, (_, from) =>
    word.slice(from, from + length),
  );
}

/** Which slots' texts contain a fragment of a word. A text is distinct words with spaces between. */
export class WordIndex {
  readonly #words = new Map<string, Word>();
  readonly #byGram = new Map<string, Word[]>();
  /** Kept true by `add` and `remove`. */
  readonly #common = new Map<string, TypedFastBitSet>();

  add(slot: number, text: string): void {
    for (const word of text.split(' ')) this.#word(word).slots.push(slot);
    for (const [fragment, slots] of this.#common)
      if (text.includes(fragment)) slots.add(slot);
  }

  remove(slot: number, text: string): void {
    for (const word of text.split(' ')) {
      const { slots } = this.#word(word);
      slots.splice(slots.lastIndexOf(slot), 1);
    }
    for (const slots of this.#common.values()) slots.remove(slot);
  }

  /** The caller must not change the set. */
  holding(fragment: string): TypedFastBitSet {
    const remembered = this.#common.get(fragment);
    if (remembered) return remembered;

    const holders = new TypedFastBitSet();
    let count = 0;
    for (const { text, slots } of this.#candidatesFor(fragment)) {
      if (!text.includes(fragment)) continue;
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
    return gramsOf(fragment, Math.min(GRAM, fragment.length))
      .map((gram) => this.#byGram.get(gram) ?? [])
      .reduce((fewest, words) =>
        words.length < fewest.length ? words : fewest,
      );
  }

  #word(text: string): Word {
    let word = this.#words.get(text);
    if (word) return word;

    word = { text, slots: [] };
    this.#words.set(text, word);
    for (let length = 1; length <= GRAM; length++) {
      for (const gram of new Set(gramsOf(text, length))) {
        if (!this.#byGram.get(gram)?.push(word)) this.#byGram.set(gram, [word]);
      }
    }
    return word;
  }
}
