import { sql } from 'kysely';
import type { Migration } from '../platform/database/index.ts';

export const up: Migration = async (db) => {
  for (const statement of [
    `alter table members add column warned_at bigint`,
    `create index members_by_proof on members (proven_at)`,
    `create table ended_sign_ins (id text primary key, member_id text not null references members (id) on delete cascade)`,
    `create index ended_sign_ins_by_member on ended_sign_ins (member_id)`,
  ]) {
    await sql.raw(statement).execute(db);
  }
};
