export const units = {
  seconds: { one: '1 second', other: '%{count} seconds' },
  minutes: { one: '1 min', other: '%{count} min' },
  hours: { one: '1 hr', other: '%{count} hr' },
  days: { one: '1 day', other: '%{count} days' },
  pair: '%{larger} %{smaller}',
  metres: '%{distance} m',
  kilometres: '%{distance} km',
  price: '%{currency}\u00A0%{amount}',
} as const;
