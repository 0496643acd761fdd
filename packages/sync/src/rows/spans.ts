/** A stretch of the family's history: every row written after `since`, up to `cursor`. `''` is the start. */
export type Span = readonly [since: string, cursor: string];

/** The same history in the fewest spans, in order. */
export function joinSpans(spans: readonly Span[]): Span[] {
  const joined: [string, string][] = [];
  for (const [since, cursor] of [...spans].sort(([a], [b]) => (a < b ? -1 : 1))) {
    const last = joined[joined.length - 1];
    if (!last || since > last[1]) joined.push([since, cursor]);
    else if (cursor > last[1]) last[1] = cursor;
  }
  return joined;
}

/** How far joined spans reach from the start without a gap. */
export const reachOf = ([first]: readonly Span[]) => (first?.[0] === '' ? first[1] : '');

export const covers = (joined: readonly Span[], [since, cursor]: Span) =>
  joined.some((span) => span[0] <= since && cursor <= span[1]);
