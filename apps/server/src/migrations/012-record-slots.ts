import { sql } from 'kysely';
import type { Migration } from '../platform/database/index.ts';

const EARNED = "from ledger where member_id = members.id and reason = 'record'";

export const up: Migration = async (db) => {
  for (const statement of [
    `alter table members add column record_day text not null default ''`,
    `alter table members add column record_slots bigint not null default 0`,
    // For a bare `max(day)`, PostgreSQL walks the whole index by day for each member without records.
    `update members set record_day = coalesce((select max(day || '') ${EARNED}), '')`,
    `update members set record_slots = (select count(*) ${EARNED} and day = members.record_day)`,
  ]) {
    await sql.raw(statement).execute(db);
  }
};
