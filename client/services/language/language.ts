import {
  type Booking,
  type FieldCode,
  type Locale,
  READY_REASONS,
  SECOND,
  toArabicIndicDigits,
  type VenueRef,
} from '@venue-booking/core';

import type { Failure } from '@/services/api/failure';

import { dateFormats } from './dates';
import { quantityFormats } from './quantities';
import { translateIn } from './translate';

/** Everything that depends on the reader's language and choice of digits. */
export function createLanguage(locale: Locale, arabicDigits: boolean) {
  const t = translateIn(locale);
  const quantities = quantityFormats(locale, t);

  return {
    locale,
    direction: locale === 'ar' ? ('rtl' as const) : ('ltr' as const),
    t,
    dates: dateFormats(locale, t),
    ...quantities,

    /** `Text` does this itself; call it only for words that are shown some other way. */
    digits: (text: string): string =>
      arabicDigits && locale === 'ar'
        ? // Beside these digits a middle dot reads as a zero.
          toArabicIndicDigits(text).replace(/ · /g, '، ')
        : text,

    address: (venue: Pick<VenueRef, 'address' | 'addressAr'>): string =>
      (locale === 'ar' && venue.addressAr) || venue.address,

    /** "4 guests · Outdoor", or null when the booking is not for a table. */
    table: ({
      partySize,
      seating,
    }: Pick<Booking, 'partySize' | 'seating'>): string | null =>
      partySize === null || seating === null
        ? null
        : `${t('terms.guests', { count: partySize })} · ${t(`terms.seating.${seating}`)}`,

    /** A ready reason in the reader's language, or else the venue's own words. */
    reason(reason: string): string {
      const ready = READY_REASONS.find((candidate) => candidate === reason);
      return ready ? t(`terms.reason.${ready}`) : reason;
    },

    failure: ({ code, retryAfterSec = 60 }: Failure): string =>
      code === 'rate_limited'
        ? t('errors.rate_limited', {
            wait: quantities.timeLeft(retryAfterSec * SECOND),
          })
        : t(`errors.${code}`),

    fieldError: (code: FieldCode | undefined): string | undefined =>
      code && t(`fieldErrors.${code}`),
  };
}

export type Language = ReturnType<typeof createLanguage>;
