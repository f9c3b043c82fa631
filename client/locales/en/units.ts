const minutes = { one: '1 min', other: '%{count} min' } as const;
const hours = { one: '1 hr', other: '%{count} hr' } as const;

export const units = {
  seconds: { one: '1 second', other: '%{count} seconds' },
  minutes,
  hours,
  days: { one: '1 day', other: '%{count} days' },
  duration: { minutes, hours },
  pair: '%{larger} %{smaller}',
  metres: '%{distance} m',
  kilometres: '%{distance} km',
  price: '%{currency}\u00A0%{amount}',
} as const;
