import { normalizeName } from '@family-organizer/household';
import type { RowIndex, ShownRows } from '@family-organizer/sync';
import { t } from 'i18next';

const firstWordOf = (name: string) => name.replace(/\s.*/s, '');

const usersByFirstName: RowIndex<'users'> = {
  table: 'users',
  keys: ({ displayName }) => normalizeName(firstWordOf(displayName)),
};

/** "Someone" for a user whom this device does not know. */
export const fullNameOf = (rows: ShownRows, userId: string | null | undefined): string =>
  rows.get('users', userId ?? '')?.displayName ?? t('common.someone');

/** For captions: the first name, or the full one where two people, past members included, share it. */
export function shortNameOf(rows: ShownRows, userId: string | null | undefined): string {
  const fullName = fullNameOf(rows, userId);
  const firstName = firstWordOf(fullName);
  return rows.select(usersByFirstName, normalizeName(firstName)).length === 1 ? firstName : fullName;
}
