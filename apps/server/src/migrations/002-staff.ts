import { sql } from 'kysely';
import type { Migration } from '../platform/database/index.ts';

export const up: Migration = async (db, engine) => {
  for (const statement of [
    `create table stores (id text primary key, name text not null, status text not null)`,
    `create table staff (id text primary key, email text not null unique, role text not null,
       store_id text references stores (id), disabled_at bigint, factor_secret text not null,
       factor_step bigint, recovery_hashes text not null)`,
    `create table staff_sessions (token_hash text primary key, staff_id text not null references staff (id),
       page text not null, verified_at bigint, created_at bigint not null, last_seen_at bigint not null)`,
    `create table audit_log (id text primary key, at bigint not null, staff_id text, action text not null,
       subject text not null, detail text not null)`,
  ]) {
    await sql.raw(statement).execute(db);
  }
  await engine.forbid(db, 'audit_log', 'update');
  await engine.forbid(db, 'audit_log', 'delete');
};
