import { sql, type Kysely } from 'kysely';

/** What must outlast a restore, and so is kept outside the backups. It holds no health data. */
export interface RegisterTables {
  deletions: {
    member_id: string;
    requested_at: number;
    cancelled_at: number | null;
    purged_at: number | null;
  };
  /** Accounts whose address has gone to someone else. */
  retirements: { member_id: string };
  /** Gives an account made after the last backup its old id back, so that its devices can offer their rows again. */
  account_ids: { address_hash: string; member_id: string };
  /** What a member or an admin last decided about a consent, a password, a device or a staff account. */
  decisions: {
    subject_id: string;
    topic: 'consent' | 'password' | 'signOut' | 'staff';
    name: string;
    value: string;
  };
}

export type Register = Kysely<RegisterTables>;

export async function createRegisterTables(db: Register, prefix: string): Promise<void> {
  await sql`create table if not exists ${sql.raw(prefix)}deletions (member_id text primary key, requested_at bigint not null,
    cancelled_at bigint, purged_at bigint)`.execute(db);
  await sql`create table if not exists ${sql.raw(prefix)}retirements (member_id text primary key)`.execute(
    db,
  );
  await sql`create table if not exists ${sql.raw(prefix)}account_ids (address_hash text primary key, member_id text not null unique)`.execute(
    db,
  );
  await sql`create table if not exists ${sql.raw(prefix)}decisions (subject_id text not null, topic text not null,
    name text not null, value text not null, primary key (subject_id, topic, name))`.execute(db);
}
