import type { Currency } from '@venue-booking/core';

const minutes = {
  zero: '0 دقيقة',
  one: 'دقيقة',
  two: 'دقيقتين',
  few: '%{count} دقائق',
  many: '%{count} دقيقة',
  other: '%{count} دقيقة',
};

const hours = {
  zero: '0 ساعة',
  one: 'ساعة',
  two: 'ساعتين',
  few: '%{count} ساعات',
  many: '%{count} ساعة',
  other: '%{count} ساعة',
};

// A wait follows a preposition, so its dual is in the genitive. A duration stands alone, in the nominative.
export const units = {
  seconds: {
    zero: '0 ثانية',
    one: 'ثانية',
    two: 'ثانيتين',
    few: '%{count} ثوانٍ',
    many: '%{count} ثانية',
    other: '%{count} ثانية',
  },
  minutes,
  hours,
  days: {
    zero: '0 يوم',
    one: 'يوم',
    two: 'يومين',
    few: '%{count} أيام',
    many: '%{count} يومًا',
    other: '%{count} يوم',
  },
  duration: {
    minutes: { ...minutes, two: 'دقيقتان' },
    hours: { ...hours, two: 'ساعتان' },
  },
  pair: '%{larger} و%{smaller}',
  metres: '%{distance} م',
  kilometres: '%{distance} كم',
  price: '%{amount}\u00A0%{currency}',
};

/** English shows the ISO code itself. */
export const currencySigns: Record<Currency, string> = {
  SAR: 'ر.س',
  AED: 'د.إ',
  KWD: 'د.ك',
  QAR: 'ر.ق',
  BHD: 'د.ب',
  OMR: 'ر.ع',
  EGP: 'ج.م',
  JOD: 'د.أ',
  IQD: 'د.ع',
  LBP: 'ل.ل',
  SYP: 'ل.س',
  YER: 'ر.ي',
  ILS: 'شيكل',
  MAD: 'د.م',
  DZD: 'د.ج',
  TND: 'د.ت',
  LYD: 'د.ل',
  SDG: 'ج.س',
  MRU: 'أوقية',
  SOS: 'شلن',
  DJF: 'فرنك جيبوتي',
  KMF: 'فرنك قمري',
  USD: 'دولار',
  EUR: 'يورو',
  GBP: 'جنيه إسترليني',
  TRY: 'ليرة تركية',
};
