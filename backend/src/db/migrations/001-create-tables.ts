import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { Database } from '../database';

const SYNCED = `"familyId" text not null, "syncedAt" bigint not null`;
const PUSHED = `id text primary key, ${SYNCED}, "createdBy" text, "createdAt" text not null,
  "updatedBy" text, "updatedAt" text not null, "deletedAt" text`;

// Synced rows have no foreign keys: the rules check references, and memberships outlive families and accounts.
const SYNCED_TABLES = {
  profiles: `id text not null, ${SYNCED}, email text, "displayName" text not null, "avatarColor" text not null,
    "hasAccount" smallint not null, "createdAt" text not null, primary key (id, "familyId")`,
  memberships: `id text primary key, ${SYNCED}, "userId" text not null, role text not null,
    "joinedAt" text not null, "removedAt" text, "removedBy" text`,
  shoppingLists: `${PUSHED}, name text not null, "groupByAisle" smallint not null, "aisleOrder" text`,
  listItems: `${PUSHED}, "listId" text not null, name text not null, "normalizedName" text not null,
    quantity double precision not null, unit text, note text, bought smallint not null, "boughtBy" text,
    "boughtAt" text`,
  products: `${PUSHED}, name text not null, quantity double precision not null, unit text, aisle text,
    "timesBought" integer not null, "lastBoughtAt" text, "lastBoughtBy" text`,
  tasks: `${PUSHED}, title text not null, description text, "assigneeId" text, status text not null,
    "dueDate" text, "completedAt" text, "completedBy" text, repeat text, rotation text,
    untouched smallint not null`,
  budgetCategories: `${PUSHED}, name text not null, "monthlyLimitMinor" integer not null`,
  bills: `${PUSHED}, name text not null, "amountMinor" integer not null, kind text not null, "dueDate" text,
    "dueDay" integer, "startMonth" text not null, "endMonth" text, "categoryId" text, note text`,
  billPayments: `${PUSHED}, "billId" text not null, month text not null, "paidAt" text not null,
    "paidBy" text, "amountMinor" integer`,
  expenses: `${PUSHED}, "categoryId" text not null, "amountMinor" integer not null, date text not null,
    note text`,
};

const OTHER_TABLES = {
  schemaVersion: `version integer not null`,
  instance: `id text not null, epoch text not null, "restoredAt" text`,
  accounts: `id text primary key, email text unique, "passwordHash" text, "appleSubject" text unique,
    "displayName" text not null, "avatarColor" text not null, "createdAt" text not null`,
  sessions: `id text primary key, "userId" text not null references accounts on delete cascade,
    generation integer not null, "refreshedAt" bigint not null`,
  families: `id text primary key, name text not null, currency text not null,
    "inviteCode" text not null unique, "inviteCodeExpiresAt" text not null, "createdBy" text not null,
    "createdAt" text not null, "syncedAt" bigint not null, clock bigint not null, "rowCount" integer not null`,
  attempts: `address text primary key, count integer not null, "resetsAt" bigint not null`,
};

export async function createTables({ db, dialect }: Database): Promise<void> {
  const statements = [
    ...Object.entries({ ...OTHER_TABLES, ...SYNCED_TABLES }).map(
      ([table, columns]) => `create table "${table}" (${columns})`,
    ),
    ...Object.keys(SYNCED_TABLES).map(
      (table) => `create index "${table}InOrder" on "${table}" ("familyId", "syncedAt")`,
    ),
    `create table "appliedChanges" ("familyId" text not null, id text not null, "appliedAt" bigint not null,
      primary key ("familyId", id)) ${dialect === 'sqlite' ? 'without rowid' : ''}`,
    `create index "accountsByAge" on accounts ("createdAt")`,
    `create index "sessionsByUser" on sessions ("userId")`,
    `create index "membershipsByUser" on memberships ("userId")`,
    `create unique index "oneFamilyPerUser" on memberships ("userId") where "removedAt" is null`,
    `insert into "schemaVersion" values (1)`,
    `insert into instance values ('${randomUUID()}', '${randomUUID()}', null)`,
  ];
  // Only PostgreSQL has several nodes. The socket adapter passes its larger messages through this table.
  if (dialect === 'postgres') {
    statements.push(`create unlogged table socket_io_attachments (id bigserial unique,
      created_at timestamptz default now(), payload bytea)`);
  }
  for (const statement of statements) await sql.raw(statement).execute(db);
}
