import { sql } from 'kysely';
import type { Migration } from '../platform/database/index.ts';

export const up: Migration = async (db) => {
  for (const statement of [
    `create table imports (id text primary key, member_id text not null references members (id) on delete cascade,
       summary text not null, created_at bigint not null, confirmed_at bigint)`,
    `create index imports_by_member on imports (member_id)`,
    `create table import_parts (import_id text not null references imports (id) on delete cascade, part integer not null,
       applied integer not null, collection text not null, content text not null, primary key (import_id, part))`,
  ]) {
    await sql.raw(statement).execute(db);
  }
};
