/** The product's stated limits. Lengths are in characters as a person counts them. */
export const LIMITS = {
  pendingRequests: 5,
  partySize: 20,
  familyMembers: 30,
  codeDigits: 6,

  personName: 60,
  venueName: 80,
  address: 200,
  note: 300,
  reason: 300,
  review: 1000,
  blockLabel: 60,
  searchQuery: 100,

  services: 100,
  shortestServiceMin: 5,
  longestServiceMin: 480,
  capacity: 500,
  priceMinor: 2_000_000_000,
  shiftsPerWeek: 42,
  specialHours: 30,
  longestBlockDays: 31,
  teamSize: 100,
  photos: 10,
  photoBytes: 15 * 1024 * 1024,

  defaultPage: 20,
  largestPage: 100,
  daysPerCall: 42,
} as const;
