import { normalizeName, type User } from '@family-organizer/household';
import type { RowIndex, ShownRows } from '@family-organizer/sync';

import { useFromRows } from './useRows';

const firstNameOf = ({ displayName }: User) => displayName.replace(/\s.*/s, '');

const usersByFirstName: RowIndex<'users'> = {
  table: 'users',
  keys: (user) => normalizeName(firstNameOf(user)),
};

/** For captions: the first name, or the full one where two people, past members included, share it. */
export function shortNameOf(rows: ShownRows, userId: string | null | undefined): string | undefined {
  const user = userId ? rows.get('users', userId) : undefined;
  if (!user) return undefined;
  const firstName = firstNameOf(user);
  return rows.select(usersByFirstName, normalizeName(firstName)).length > 1 ? user.displayName : firstName;
}

export const useShortName = (userId: string | null | undefined) =>
  useFromRows((rows) => shortNameOf(rows, userId));
