import type { Localized } from '../vocabulary';
import { toAsciiDigits } from './digits';

const PLAIN_LETTERS: Record<string, string> = {
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};

/** The one spelling under which names are indexed and searched. */
export function searchText(text: string): string {
  return (
    toAsciiDigits(text)
      // Decomposing splits accents and seated hamzas from their letters.
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{M}\p{Cf}ـء'’]/gu, '')
      .replace(/[ٱةىیک]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
      .replace(/[^\p{L}\p{N}%]+/gu, ' ')
      .trim()
  );
}

/** A venue matches a query when its `searchText` contains every one of these. */
export function searchWords(query: string): string[] {
  // A query of nothing but punctuation is looked for as typed, and so finds nothing.
  const words = (searchText(query) || query.trim()).split(' ').filter(Boolean);
  return [...new Set(words.map((word) => word.replace(/^ال(?=..)/, '')))];
}

/** The same match, for a short list that is searched on the device. */
export function nameMatches(name: Localized, query: string): boolean {
  const text = searchText(`${name.ar} ${name.en}`);
  return searchWords(query).every((word) => text.includes(word));
}
