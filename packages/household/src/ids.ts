import { v5 } from 'uuid';

const NAMESPACE = '6f1c0b52-8d0e-4c56-9a53-2f7b1d6e4a90';

/** An id that every device works out alike, so that the same offline act on two of them makes one row. */
export function deriveId(...parts: string[]): string {
  return v5(JSON.stringify(parts), NAMESPACE);
}
