import { type Locale, LOCALES } from '@venue-booking/core';
import type { ReactElement } from 'react';

import { useLanguage } from '@/hooks/use-language';
import { useAppStore } from '@/hooks/use-store';
import { changeLanguage } from '@/services/language/change-language';

import { ChoiceField } from './choice-field';

/** Each in its own language, so that it can be found by someone who cannot read the other. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  ar: 'العربية',
  en: 'English',
};

export function LanguageSwitch(): ReactElement {
  const { t, locale } = useLanguage();
  const store = useAppStore();
  return (
    <ChoiceField
      label={t('profile.language')}
      choices={LOCALES.map((value) => ({
        value,
        label: LANGUAGE_NAMES[value],
      }))}
      value={locale}
      onChange={(chosen) => changeLanguage(store, chosen)}
    />
  );
}
