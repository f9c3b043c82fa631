export const at = (riyadhTime) =>
  Date.parse(`${riyadhTime.replace(' ', 'T')}:00+03:00`);

export const everyDay = (open, close) =>
  [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));

export const schedule = (
  hours,
  specialHours = [],
  timeZone = 'Asia/Riyadh',
) => ({ hours, specialHours, timeZone });

/** Property tests give the same cases on every run. */
export const SEEDED = { seed: 1448, numRuns: 300 };
