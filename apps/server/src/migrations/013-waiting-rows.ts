import { sql } from 'kysely';
import type { Migration } from '../platform/database/index.ts';

export const up: Migration = async (db) => {
  await sql`create table waiting_rows (member_id text not null references members (id) on delete cascade,
    collection text not null, id text not null, version bigint not null, stamp bigint not null,
    grouping_key text not null, sort bigint not null, data text, device_id text not null,
    primary key (member_id, version))`.execute(db);
};
