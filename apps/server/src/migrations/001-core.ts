import { sql } from 'kysely';
import type { Migration } from '../platform/database/index.ts';

const ROW_COLUMNS = `collection text not null, id text not null, version bigint not null, stamp bigint not null,
  grouping_key text not null, sort bigint not null, data text`;
const MEMBER = 'member_id text not null references members (id) on delete cascade';

export const up: Migration = async (db, engine) => {
  for (const statement of [
    `create table campus_state (id integer primary key check (id = 1), kind text not null, epoch text not null,
       key_check text not null, published_version bigint not null)`,
    `create table rate_limits (key text primary key, hits integer not null, resets_at bigint not null)`,
    `create table members (id text primary key, email text not null unique, password_hash text,
       balance bigint not null default 0 check (balance >= 0), version bigint not null default 0,
       created_at bigint not null, proven_at bigint not null, last_seen_at bigint not null,
       onboarded_at bigint, deletion_requested_at bigint)`,
    `create table sessions (id text primary key, token_hash text not null unique, ${MEMBER},
       device_kind text not null, device_name text not null, method text not null,
       created_at bigint not null, last_seen_at bigint not null)`,
    `create index sessions_by_member on sessions (member_id)`,
    `create table sign_in_challenges (link_hash text primary key, email text not null, audience text not null,
       code_hash text not null, tries integer not null, expires_at bigint not null)`,
    `create index sign_in_challenges_by_email on sign_in_challenges (email)`,
    `create table member_rows (${MEMBER}, ${ROW_COLUMNS}, device_id text not null,
       primary key (member_id, collection, id))`,
    `create index member_rows_by_version on member_rows (member_id, version)`,
    `create table published_rows (${ROW_COLUMNS}, primary key (collection, id))`,
    `create index published_rows_by_version on published_rows (version)`,
    `create table sync_receipts (${MEMBER}, device_id text not null, entry bigint not null, stamp bigint not null,
       refused text, primary key (member_id, device_id, entry))`,
    `create table ledger (${MEMBER}, reason text not null, ref_id text not null,
       delta bigint not null check (delta <> 0), day text not null, created_at bigint not null,
       primary key (member_id, reason, ref_id))`,
    `create index ledger_by_member_day on ledger (member_id, day, reason, delta)`,
  ]) {
    await sql.raw(statement).execute(db);
  }
  await engine.forbid(db, 'ledger', 'update');
};
