import { useLanguage } from '@/hooks/use-language';
import { website as ar } from '@/locales/ar/website';
import { website as en } from '@/locales/en/website';
import type { Catalogue } from '@/locales/types';
import { translatorFor } from '@/services/language/translate';

const wordsIn = translatorFor<Catalogue<typeof en>>({ ar, en });

/** Looks up the website's own strings, as `t` does the app's. */
export function useWords(): ReturnType<typeof wordsIn> {
  return wordsIn(useLanguage().locale);
}
