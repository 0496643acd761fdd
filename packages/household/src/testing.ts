import fc from 'fast-check';

export const SEEDED = { seed: 20270106, numRuns: 150 };
export const DAY_MS = 86_400_000;

/** Both ends of the map, a half-hour change of the clocks, and changes that fall on midnight. */
export const TIME_ZONES = [
  'UTC',
  'Europe/Madrid',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Beirut',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

export const utcDay = (ms: number) => new Date(ms).toISOString().slice(0, 10);

/** Half of these days lie around the end of a month, where calendars go wrong. */
export const anyDay = fc
  .tuple(
    fc.integer({ min: 2024, max: 2033 }),
    fc.integer({ min: 0, max: 11 }),
    fc.oneof(fc.integer({ min: 1, max: 28 }), fc.integer({ min: -3, max: 1 })),
  )
  .map(([year, month, day]) => utcDay(Date.UTC(year, month, day)));
