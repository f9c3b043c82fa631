import type { Locale } from '@venue-booking/core';

/** In both languages when the reader's is not known. */
export function codeText(code: string, locale?: Locale): string {
  const label = { ar: 'رمز الدخول', en: 'Your sign-in code' };
  return `${locale ? label[locale] : `${label.ar} / ${label.en}`}: ${code}`;
}
