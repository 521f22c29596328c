import { sql } from 'kysely';
import type { Migration } from '../platform/database/index.ts';

export const up: Migration = async (db) => {
  await sql`alter table members add column stored_bytes bigint not null default 0`.execute(db);
  await sql`alter table members add column measured_version bigint not null default 0`.execute(db);
};
