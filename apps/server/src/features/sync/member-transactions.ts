import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { insertion, send, type Sql, type Statement } from '../../platform/database/index.ts';
import { ROW_COLUMNS } from './encoding.ts';
import { MEMBER_STATE, MemberChanges, type MemberState } from './member-changes.ts';

const MEMBER_ROW_COLUMNS = { member_id: 'text', device_id: 'text', ...ROW_COLUMNS } as const;
const STATE_COLUMNS = {
  id: 'text',
  read_version: 'bigint',
  version: 'bigint',
  balance: 'bigint',
  record_day: 'text',
  record_slots: 'bigint',
} as const;

export type MemberWork<Result> = (changes: MemberChanges) => Promise<Result> | Result;

/** The server's own edit is always later than the version that it replaces. */
const REPLACING = sql`on conflict (member_id, collection, id) do update set
      device_id = excluded.device_id, version = excluded.version, grouping_key = excluded.grouping_key,
      sort = excluded.sort, data = excluded.data,
      stamp = case when excluded.device_id = '' and excluded.stamp <= member_rows.stamp
        then member_rows.stamp + 1 else excluded.stamp end`;

function statementsOf(changes: MemberChanges): Statement[] {
  const { db } = changes.context;
  // Without a lock, even work that changed nothing has answered from what was read, so that is checked too.
  const members = [...changes.members.values()].filter(
    (member) => !changes.isLocked || member.version !== member.read_version,
  );
  if (members.length === 0) return [];
  const rows = insertion(db, changes.table, MEMBER_ROW_COLUMNS, [...changes.rows.values()]);
  return [
    // On either engine, dividing by zero fails the transaction: here, if a member has changed since being read.
    sql`update members set version = found.version / cast(found.is_as_read as integer), balance = found.balance,
        record_day = found.record_day, record_slots = found.record_slots
      from (
        select given.*, m.version = given.read_version as is_as_read
        from ${db.given<Record<keyof typeof STATE_COLUMNS, unknown>>(STATE_COLUMNS, members)} cross join members as m
        where m.id = given.id order by m.id ${db.lockingRows}
      ) as found where members.id = found.id`,
    changes.mayReplace ? sql`${rows} ${REPLACING}` : rows,
    ...changes.statements,
  ];
}

/**
 * The way to change anything that belongs to members, inside a transaction that is already open. The lock on
 * a member's row makes their versions rise in commit order, which is what lets a version be a pull cursor.
 */
export async function withMembers<Result>(
  context: Context,
  tx: Sql,
  memberIds: readonly string[],
  work: MemberWork<Result>,
): Promise<Result> {
  const { db } = context;
  const ids = memberIds.map((id) => ({ id }));
  const members = tx
    .selectFrom('members')
    .select(['id', ...MEMBER_STATE])
    .where('id', 'in', tx.selectFrom(db.given({ id: 'text' }, ids)).select('given.id'))
    .orderBy('id');
  const { rows } = await send(tx, db.forUpdate(members));
  const changes = new MemberChanges(context, rows, tx);
  const result = await work(changes);
  for (const statement of statementsOf(changes)) void send(tx, statement);
  return result;
}

/** `withMembers` in a transaction of its own. */
export const changeMembers = <Result>(
  context: Context,
  memberIds: readonly string[],
  work: MemberWork<Result>,
): Promise<Result> => context.db.write((tx) => withMembers(context, tx, memberIds, work));

/**
 * `changeMembers` for members who have just been read, and work that writes only by staging. It holds no lock while
 * it works, and commits in one round trip. If a member has changed meanwhile, the work runs again under locks.
 */
export async function changeMembersAsRead<Result>(
  context: Context,
  members: readonly MemberState[],
  work: MemberWork<Result>,
): Promise<Result> {
  const changes = new MemberChanges(context, members);
  const result = await work(changes);
  const [first, ...rest] = statementsOf(changes);
  try {
    if (first) await context.db.commit(first, ...rest);
    return result;
  } catch (error) {
    if (!context.db.isConflict(error)) throw error;
    return changeMembers(context, [...changes.members.keys()], work);
  }
}
