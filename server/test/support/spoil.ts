import fc, { type Arbitrary } from 'fast-check';

// prettier-ignore
const AWKWARD_TEXTS = [
  '', ' ', '\0', 'a\0b', '\ud800', '\u202e', '%', '_', "'); DROP TABLE users; --", '<script>', '__proto__', 'constructor',
  '٠', '١٢', '-0', '1e400', '1e-7', '0x10', 'NaN', 'null', 'é'.repeat(5000), `a${'\u0301'.repeat(2000)}`, 'ﷺ'.repeat(60),
  '0000-01-01', '2000-01-01', '2075-12-31', '9999-12-31', '2027-02-30', '13-31', '24:00', '25:61',
  '1970-01-01T00:00Z', '0001-01-01T00:00Z', '9999-12-31T23:59:59.999999999-23:59', '2027-01-07T25:00Z', '2027-01-07T12:00:00.001+03:00',
  '999999999999999~z', '1~', '-180,-90,180,90', '1,2,3', '+', '+999000', 'Etc/GMT-14', 'Antarctica/Troll', 'pending,pending,',
];

// prettier-ignore
const AWKWARD_OTHERS = [undefined, null, true, 0, -1, 0.5, 90, -180, 2 ** 31, 2 ** 53, 1e308, [], [[]], [null], {}, { toString: 1 }];

export const awkwardText = fc.oneof(
  { arbitrary: fc.constantFrom(...AWKWARD_TEXTS), weight: 4 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
);

const awkwardValue = fc.oneof(
  { arbitrary: awkwardText, weight: 4 },
  { arbitrary: fc.constantFrom(...AWKWARD_OTHERS), weight: 2 },
  { arbitrary: fc.jsonValue({ maxDepth: 2 }), weight: 1 },
);

/** The value with one part, at any depth, replaced by something awkward. */
export function spoiled(value: unknown): Arbitrary<unknown> {
  const parts = typeof value === 'object' && value ? Object.entries(value) : [];
  const withPartSpoiled = parts.map(([key, part]) => ({
    arbitrary: spoiled(part).map((bad) =>
      Object.assign(structuredClone(value), { [key]: bad }),
    ),
    weight: 4,
  }));
  return fc.oneof({ arbitrary: awkwardValue, weight: 1 }, ...withPartSpoiled);
}

/** The bytes cut short, or with a few of them changed. */
export function damaged(bytes: Buffer): Arbitrary<Buffer> {
  const place = fc.nat(bytes.length);
  return fc.oneof(
    place.map((length) => bytes.subarray(0, length)),
    fc
      .array(fc.tuple(place, fc.nat(255)), { minLength: 1, maxLength: 4 })
      .map((changes) => {
        const copy = Buffer.from(bytes);
        for (const [index, byte] of changes) copy[index] = byte;
        return copy;
      }),
  );
}
