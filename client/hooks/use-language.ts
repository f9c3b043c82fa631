import { createContext, use } from 'react';

import { createLanguage, type Language } from '@/services/language/language';

/** A context, so that the many pieces of text do not each subscribe to the store. */
export const LanguageContext = createContext<Language>(
  createLanguage('en', false),
);

export function useLanguage(): Language {
  return use(LanguageContext);
}
