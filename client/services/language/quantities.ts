import {
  type Currency,
  DAY,
  formatAmount,
  HOUR,
  type Locale,
  MINUTE,
  type Price,
  SECOND,
} from '@venue-booking/core';

import { currencySigns } from '@/locales/ar/units';

import type { T } from './translate';

export function quantityFormats(locale: Locale, t: T) {
  const currencySign = (currency: Currency): string =>
    locale === 'ar' ? currencySigns[currency] : currency;

  function price(value: Price): string {
    const currency = currencySign(value.currency);
    return t('units.price', { amount: formatAmount(value), currency });
  }

  /** "1 hr 30 min" */
  function hoursAndMinutes(
    totalMinutes: number,
    forms: 'units' | 'units.duration',
  ): string {
    const hours = t(`${forms}.hours`, { count: Math.floor(totalMinutes / 60) });
    const minutes = t(`${forms}.minutes`, { count: totalMinutes % 60 });
    if (totalMinutes < 60) return minutes;
    return totalMinutes % 60 === 0
      ? hours
      : t('units.pair', { larger: hours, smaller: minutes });
  }

  const duration = (minutes: number): string =>
    hoursAndMinutes(minutes, 'units.duration');

  /** A wait or the time left, no more exactly than its size deserves. */
  function timeLeft(milliseconds: number): string {
    if (milliseconds < MINUTE)
      return t('units.seconds', {
        count: Math.max(1, Math.ceil(milliseconds / SECOND)),
      });
    if (milliseconds < 3 * HOUR)
      return hoursAndMinutes(Math.ceil(milliseconds / MINUTE), 'units');
    if (milliseconds < 2 * DAY)
      return t('units.hours', { count: Math.floor(milliseconds / HOUR) });
    return t('units.days', { count: Math.floor(milliseconds / DAY) });
  }

  function distance(metres: number): string {
    const rounded = Math.round(metres / 10) * 10;
    if (rounded < 1000) return t('units.metres', { distance: rounded });
    return t('units.kilometres', {
      distance: (metres / 1000).toFixed(metres < 9950 ? 1 : 0),
    });
  }

  return { currencySign, price, duration, timeLeft, distance };
}
