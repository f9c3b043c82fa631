import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Counts as a person does: an emoji, or a letter with its vowel marks, is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Drops the control characters and lone surrogates that no database can store. */
export function cleanText(text: string): string {
  return text.replace(/[^\P{Cc}\n\t]|\p{Cs}/gu, '').trim();
}

export function firstName(fullName: string): string {
  // "عبد الله" and "أبو بكر" are each one name written as two words.
  const match = /^(?:(?:عبد|أبو|ابو|أم|abd(?:ul|el)?|abu)\s+)?\S+/iu.exec(
    fullName,
  );
  return match?.[0] ?? '';
}
