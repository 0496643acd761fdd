import {
  describeTable,
  PUSHED_TABLES,
  type Family,
  type Membership,
  type PushedRow,
  type PushedTable,
  type User,
} from '@family-organizer/household';
import { z } from 'zod';

import { toInstant } from '../time';
import type { AccountRecord, FamilyRecord, MembershipRecord, ProfileRecord, StoredRow } from './schema';

// Between what the tables hold and what the API sends.

export type Synced<Row> = Row & { syncedAt: string };

export const toFamily = (record: FamilyRecord): Synced<Family> => ({
  id: record.id,
  name: record.name,
  currency: record.currency,
  inviteCode: record.inviteCode,
  inviteCodeExpiresAt: record.inviteCodeExpiresAt,
  createdBy: record.createdBy,
  createdAt: record.createdAt,
  syncedAt: toInstant(record.syncedAt),
});

export const toMembership = (record: MembershipRecord): Synced<Membership> => ({
  id: record.id,
  familyId: record.familyId,
  userId: record.userId,
  role: record.role,
  joinedAt: record.joinedAt,
  removedAt: record.removedAt,
  syncedAt: toInstant(record.syncedAt),
});

export const toUser = (record: AccountRecord | ProfileRecord): User => ({
  id: record.id,
  email: record.email,
  displayName: record.displayName,
  avatarColor: record.avatarColor,
  hasAccount: !('hasAccount' in record) || record.hasAccount === 1,
  createdAt: record.createdAt,
});

export const toMember = (record: ProfileRecord): Synced<User> => ({
  ...toUser(record),
  syncedAt: toInstant(record.syncedAt),
});

function innermost(field: z.core.$ZodType): z.core.$ZodType {
  return field instanceof z.ZodDefault || field instanceof z.ZodNullable ? innermost(field.unwrap()) : field;
}

function layoutOf(table: PushedTable) {
  const { fields, normalized } = describeTable(table);
  const own = Object.keys(fields.shape);
  const ofType = (...types: string[]) =>
    own.filter((name) => types.includes(innermost(fields.shape[name])._zod.def.type));
  const shared = ['id', 'familyId', 'createdBy', 'createdAt', 'updatedBy', 'updatedAt', 'deletedAt'];
  return {
    columns: [...shared, ...own, ...(normalized ? ['normalizedName'] : []), 'syncedAt'],
    booleans: ofType('boolean'),
    json: ofType('array', 'object'),
  };
}

export const LAYOUTS = Object.fromEntries(PUSHED_TABLES.map((table) => [table, layoutOf(table)])) as Record<
  PushedTable,
  ReturnType<typeof layoutOf>
>;

export function toPushedRow(table: PushedTable, stored: StoredRow): Synced<PushedRow> {
  const row: Record<string, unknown> = { ...stored, syncedAt: toInstant(stored.syncedAt) };
  for (const name of LAYOUTS[table].booleans) row[name] = stored[name] === 1;
  for (const name of LAYOUTS[table].json) row[name] &&= JSON.parse(stored[name] as string);
  return row as unknown as Synced<PushedRow>;
}

export function toStoredRow(table: PushedTable, row: Synced<PushedRow>): StoredRow {
  const stored: Record<string, unknown> = { ...row, syncedAt: Date.parse(row.syncedAt) };
  for (const name of LAYOUTS[table].booleans) stored[name] = Number(stored[name]);
  for (const name of LAYOUTS[table].json) stored[name] &&= JSON.stringify(stored[name]);
  return stored as StoredRow;
}
