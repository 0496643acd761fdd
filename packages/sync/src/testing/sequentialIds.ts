const hex = (value: number, digits: number) => value.toString(16).padStart(digits, '0');

let nextSeries = 1;

/** Valid UUIDs that are the same in every run. Two series never meet. */
export function sequentialIds(series = nextSeries++): () => string {
  let count = 0;
  return () => `${hex(series, 8)}-0000-4000-8000-${hex(++count, 12)}`;
}
