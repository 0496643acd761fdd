/** The moment at which every test starts: a Wednesday noon, far from the ends of the day and the month. */
export const NOW = new Date(2027, 0, 6, 12);
