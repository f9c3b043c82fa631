import { cleanFigure } from './text/digits';

/** ISO 4217 decimals of the currencies that a venue may price in. */
const DECIMALS = {
  SAR: 2,
  AED: 2,
  KWD: 3,
  QAR: 2,
  BHD: 3,
  OMR: 3,
  EGP: 2,
  JOD: 3,
  IQD: 3,
  LBP: 2,
  SYP: 2,
  YER: 2,
  ILS: 2,
  MAD: 2,
  DZD: 2,
  TND: 3,
  LYD: 3,
  SDG: 2,
  MRU: 2,
  SOS: 2,
  DJF: 0,
  KMF: 0,
  USD: 2,
  EUR: 2,
  GBP: 2,
  TRY: 2,
} as const;

export type Currency = keyof typeof DECIMALS;
export const CURRENCIES = Object.keys(DECIMALS) as Currency[];

export interface Price {
  priceMinor: number;
  currency: Currency;
}

/** The amount in major units with the currency's own decimals, as in `1,250.00`. */
export function formatAmount({ priceMinor, currency }: Price): string {
  const decimals = DECIMALS[currency];
  const [whole = '', fraction] = (priceMinor / 10 ** decimals)
    .toFixed(decimals)
    .split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction ? `${grouped}.${fraction}` : grouped;
}

export type AmountProblem =
  'invalid' | 'ambiguous_amount' | 'too_many_decimals';

/** Reads a price typed in major units, in any digits, as minor units. */
export function parseAmount(
  typed: string,
  currency: Currency,
): number | AmountProblem {
  const decimals = DECIMALS[currency];
  const figure = cleanFigure(typed)
    .replace(/٬/g, '')
    .replace('٫', '.')
    .replace(/،/g, ',');
  // In dinars, "12,500" is twelve and a half to some and twelve thousand to others.
  if (decimals === 3 && /^[1-9]\d{0,2},\d{3}$/.test(figure))
    return 'ambiguous_amount';

  const hasThousands = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(figure);
  const plain = hasThousands
    ? figure.replace(/,/g, '')
    : figure.replace(',', '.');
  if (!/^(\d+\.?\d*|\.\d+)$/.test(plain)) return 'invalid';

  const [whole = '', fraction = ''] = plain.split('.');
  if (fraction.length > decimals) return 'too_many_decimals';
  return Number(whole + fraction.padEnd(decimals, '0'));
}
