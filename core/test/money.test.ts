import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  CURRENCIES,
  formatAmount,
  LIMITS,
  parseAmount,
  toArabicIndicDigits,
} from '../src';
import { SEEDED } from './support';

test.each([
  [12500, 'KWD', '12.500'],
  [12500, 'SAR', '125.00'],
  [12500, 'DJF', '12,500'],
  [123456789, 'EGP', '1,234,567.89'],
  [0, 'AED', '0.00'],
])('%i in %s is shown as %s', (priceMinor, currency, shown) => {
  expect(formatAmount({ priceMinor, currency })).toBe(shown);
});

test.each([
  ['12.5', 'KWD', 12500],
  ['١٢٫٥', 'KWD', 12500],
  ['۱۲,۵', 'KWD', 12500],
  [' 40 ', 'SAR', 4000],
  ['.5', 'SAR', 50],
  ['19.99', 'SAR', 1999],
  ['1,250', 'SAR', 125000],
  ['١٬٢٥٠٫٥٠', 'SAR', 125050],
  ['0,750', 'KWD', 750],
  ['12,500', 'KWD', 'ambiguous_amount'],
  ['1.234', 'SAR', 'too_many_decimals'],
  ['-5', 'SAR', 'invalid'],
  ['1e3', 'SAR', 'invalid'],
  ['1.2.3', 'SAR', 'invalid'],
  ['', 'SAR', 'invalid'],
])('"%s" typed in %s reads as %s', (typed, currency, result) => {
  expect(parseAmount(typed, currency)).toBe(result);
});

test('every amount reads back from how it is shown, in either digits', () => {
  fc.assert(
    fc.property(
      fc.nat(LIMITS.priceMinor),
      fc.constantFrom(...CURRENCIES),
      (priceMinor, currency) => {
        const shown = formatAmount({ priceMinor, currency });
        expect(
          [shown, toArabicIndicDigits(shown)].map((text) =>
            parseAmount(text, currency),
          ),
        ).toEqual([priceMinor, priceMinor]);
      },
    ),
    SEEDED,
  );
});
