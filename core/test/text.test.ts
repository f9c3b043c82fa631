import { expect, test } from 'vitest';

import {
  cleanText,
  countCharacters,
  firstName,
  isolate,
  searchText,
  searchWords,
  toArabicIndicDigits,
  toAsciiDigits,
} from '../src';

test('digits convert both ways', () => {
  expect(toAsciiDigits('٠١٢٣٤٥٦٧٨٩ ۰۱۲۳۴۵۶۷۸۹')).toBe('0123456789 0123456789');
  expect(toArabicIndicDigits('1,250.50 ر.س. 18:30')).toBe(
    '١٬٢٥٠٫٥٠ ر.س. ١٨:٣٠',
  );
});

test('an emoji, or a letter with its marks, is one character', () => {
  expect(['👨‍👩‍👧‍👦', '🇸🇦', 'مُّ'].map(countCharacters)).toEqual([1, 1, 1]);
});

test('cleaning drops only what cannot be stored', () => {
  expect(cleanText(' a\u0000b\ud800\r\nc 👍 ')).toBe('ab\nc 👍');
});

test('a user’s text cannot break out of its fence', () => {
  expect(isolate('a\u2069\u202Eb')).toBe('\u2068ab\u2069');
});

test.each([
  ['Noura Hassan', 'Noura'],
  ['عبد الله السالم', 'عبد الله'],
  ['عبدالله السالم', 'عبدالله'],
  ['أمل حسن', 'أمل'],
  ['Abdul Rahman Saleh', 'Abdul Rahman'],
])('the first name of %s is %s', (name, first) => {
  expect(firstName(name)).toBe(first);
});

const finds = (query, name) =>
  searchWords(query).every((word) => searchText(name).includes(word));

test.each([
  ['احمد', 'صالون أحمد'],
  ['عياده', 'عيادة الشفاء'],
  ['الشفا العيادة', 'عيادة الشفاء'],
  ['نخيل', 'صالون النخيل'],
  ['مستشفي', 'مستشفى'],
  ['محمد', 'مُحَمَّـــد'],
  ['cafe', 'Café Rose'],
  ['ROSE  café', 'Cafe Rose'],
  ['als barber', 'Al’s Barber'],
  ['car-wash', 'Car Wash'],
  ['٢٤', 'Lab 24'],
  ['%', '100% Clean'],
])('"%s" finds "%s"', (query, name) => {
  expect(finds(query, name)).toBe(true);
});

test.each(['%', '_', '...', 'palm clinic'])(
  '"%s" does not find "Palm Salon"',
  (query) => {
    expect(finds(query, 'Palm Salon')).toBe(false);
  },
);
