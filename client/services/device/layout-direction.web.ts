import type { Locale } from '@venue-booking/core';

export function setLayoutDirection(locale: Locale): { needsReload: boolean } {
  document.documentElement.lang = locale;
  document.documentElement.dir = locale === 'ar' ? 'rtl' : 'ltr';
  return { needsReload: false };
}

export async function reloadApp(): Promise<void> {
  location.reload();
}
