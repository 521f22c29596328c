import { sql } from 'kysely';
import type { Migration } from '../platform/database/index.ts';

export const up: Migration = async (db) => {
  for (const statement of [
    `create table missions (id text primary key, definition text not null, status text not null,
       start_date text not null, end_date text not null, participants integer not null default 0,
       days_met integer not null default 0, locked_at bigint, closing_at bigint, closed_at bigint)`,
    `create table teams (id text primary key, mission_id text not null references missions (id), name text not null,
       code text not null unique, size integer not null, score integer)`,
    `create index teams_by_score on teams (mission_id, score)`,
    `create table participations (mission_id text not null references missions (id),
       member_id text not null references members (id) on delete cascade, joined_at bigint not null,
       days_met integer not null, team_id text references teams (id), nickname text,
       primary key (mission_id, member_id))`,
    `create index participations_by_member on participations (member_id)`,
    `create index participations_by_team on participations (team_id) where team_id is not null`,
  ]) {
    await sql.raw(statement).execute(db);
  }
};
