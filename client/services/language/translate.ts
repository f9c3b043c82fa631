import type { Locale } from '@venue-booking/core';
import { I18n } from 'i18n-js';
import { ar as arabicPluralForm } from 'make-plural';

import { ar } from '@/locales/ar';
import { en } from '@/locales/en';
import type { Catalogue, Translate } from '@/locales/types';

/** Makes the look-up for one set of strings. The business website loads a set of its own. */
export function translatorFor<Keys>(
  strings: Record<Locale, object>,
): (locale: Locale) => Translate<Keys> {
  const i18n = new I18n();
  // The constructor would copy every string.
  i18n.translations = strings;
  i18n.pluralization.register('ar', (_i18n, count) => [
    arabicPluralForm(count),
  ]);
  // One pass, so that a placeholder inside a user's text is never filled in.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_match, name: string) =>
      String(values[name]),
    );

  return (locale) =>
    (key, ...[values]) =>
      i18n.t(key, { ...values, locale });
}

export const translateIn = translatorFor<Catalogue<typeof en>>({ ar, en });

export type T = ReturnType<typeof translateIn>;
