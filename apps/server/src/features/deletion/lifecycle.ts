import { setImmediate } from 'node:timers/promises';
import { consentVersions, DAYS_UNTIL_PURGE } from '@campus/domain/accounts';
import { DAY } from '@campus/domain/time';
import type { Context } from '../../platform/context.ts';
import type { Sql } from '../../platform/database/index.ts';
import { recordConsent } from '../accounts/index.ts';
import { changeMembers, type MemberChanges } from '../sync/index.ts';
import { noteForCompaction } from './compact.ts';

declare module '../../platform/context.ts' {
  interface Feature {
    /** Settles what the member holds of shared things. Their own rows then go with their account's. */
    onMemberPurge?(changes: MemberChanges, memberId: string): Promise<void>;
  }
}

export const PURGE_DELAY = DAYS_UNTIL_PURGE * DAY;
const ROWS_PER_COMMIT = 2000;

// The register is written first and is the truth. After a crash or a restore, `followRegister` brings the database into line.

async function markRequested({ db }: Context, memberId: string, requestedAt: number): Promise<void> {
  await db.write(async (tx) => {
    const marked = await tx
      .updateTable('members')
      // The new version stops a save that read the member before this.
      .set((member) => ({ deletion_requested_at: requestedAt, version: member('version', '+', 1) }))
      .where('id', '=', memberId)
      .where('deletion_requested_at', 'is', null)
      .returning('id')
      .execute();
    if (marked.length > 0) await tx.deleteFrom('sessions').where('member_id', '=', memberId).execute();
  });
}

export async function request(context: Context, memberId: string): Promise<void> {
  const fresh = { requested_at: context.clock.now(), cancelled_at: null };
  await context.db.register
    .insertInto('deletions')
    .values({ member_id: memberId, ...fresh })
    .onConflict((conflict) =>
      conflict.column('member_id').doUpdateSet(fresh).where('deletions.cancelled_at', 'is not', null),
    )
    .execute();
  await markRequested(context, memberId, fresh.requested_at);
}

const retiredAddress = (memberId: string): string => `retired:${memberId}`;

export async function detachAddress(tx: Sql, memberId: string): Promise<void> {
  await tx
    .updateTable('members')
    .set({ email: retiredAddress(memberId), password_hash: null })
    .where('id', '=', memberId)
    .execute();
  await tx.deleteFrom('sessions').where('member_id', '=', memberId).execute();
}

export async function registerRetirement(context: Context, memberId: string): Promise<void> {
  const { register } = context.db;
  await request(context, memberId);
  await register
    .insertInto('retirements')
    .values({ member_id: memberId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await register.deleteFrom('account_ids').where('member_id', '=', memberId).execute();
}

const markCancelled = (context: Context, memberId: string): Promise<void> =>
  changeMembers(context, [memberId], async (changes) => {
    const member = changes.members.get(memberId);
    if (!member || member.deletion_requested_at === null) return;
    if (member.onboarded_at !== null)
      recordConsent(changes, memberId, 'processing', consentVersions.processing);
    await changes.tx
      .updateTable('members')
      .set({ deletion_requested_at: null })
      .where('id', '=', memberId)
      .execute();
  });

const pending = ({ db }: Context, memberId: string) =>
  db.register
    .updateTable('deletions')
    .where('member_id', '=', memberId)
    .where('cancelled_at', 'is', null)
    .where('purged_at', 'is', null)
    .returning('member_id');

/** Does nothing once the purge has begun. */
export async function cancel(context: Context, memberId: string): Promise<void> {
  if (await pending(context, memberId).set({ cancelled_at: context.clock.now() }).executeTakeFirst())
    await markCancelled(context, memberId);
}

async function unregister({ db }: Context, memberId: string): Promise<void> {
  await db.register.deleteFrom('account_ids').where('member_id', '=', memberId).execute();
  await db.register.deleteFrom('decisions').where('subject_id', '=', memberId).execute();
}

async function erase(context: Context, memberId: string): Promise<void> {
  const { db } = context;
  await unregister(context, memberId);
  for (let more = true; more; await setImmediate()) {
    more = await db.write(async (tx) => {
      const some = tx
        .selectFrom('member_rows')
        .select('version')
        .where('member_id', '=', memberId)
        .limit(ROWS_PER_COMMIT);
      return (
        (
          await tx
            .deleteFrom('member_rows')
            .where('member_id', '=', memberId)
            .where('version', 'in', some)
            .executeTakeFirst()
        ).numDeletedRows > 0
      );
    });
  }
  await changeMembers(context, [memberId], async (changes) => {
    if (!changes.members.has(memberId)) return;
    for (const feature of context.features) await feature.onMemberPurge?.(changes, memberId);
    const { email } = await changes.tx
      .deleteFrom('members')
      .where('id', '=', memberId)
      .returning('email')
      .executeTakeFirstOrThrow();
    await changes.tx
      .deleteFrom('sign_in_challenges')
      .where((challenge) => challenge.and({ email, audience: 'app' }))
      .execute();
  });
  // A sign-in while the rows were going has registered the address again.
  await unregister(context, memberId);
  await noteForCompaction(context);
  await db.scrub();
}

/** Tells whether a deletion was pending. `onBegun` runs once it can no longer be cancelled. */
export async function purge(
  context: Context,
  memberId: string,
  onBegun?: () => Promise<unknown>,
): Promise<boolean> {
  const began = await pending(context, memberId).set({ purged_at: context.clock.now() }).executeTakeFirst();
  if (!began) return false;
  await onBegun?.();
  await erase(context, memberId);
  return true;
}

/** Purges what is due, and repeats whatever the register says has happened and the database does not show. */
export async function followRegister(context: Context): Promise<void> {
  const { db, clock } = context;
  const entries = await db.register.selectFrom('deletions').selectAll().execute();
  const listed = db.read
    .selectFrom(
      db.given(
        { id: 'text' },
        entries.map(({ member_id }) => ({ id: member_id })),
      ),
    )
    .select('given.id');
  const present = new Map(
    (
      await db.read
        .selectFrom('members')
        .select(['id', 'email', 'deletion_requested_at'])
        .where('id', 'in', listed)
        .execute()
    ).map((member) => [member.id, member]),
  );
  for (const { member_id } of await db.register.selectFrom('retirements').selectAll().execute()) {
    const member = present.get(member_id);
    if (member && member.email !== retiredAddress(member_id))
      await db.write((tx) => detachAddress(tx, member_id));
  }
  for (const { member_id, requested_at, cancelled_at, purged_at } of entries) {
    const member = present.get(member_id);
    if (purged_at !== null) {
      if (member) await erase(context, member_id);
    } else if (cancelled_at !== null) {
      if (member?.deletion_requested_at && member.deletion_requested_at <= cancelled_at)
        await markCancelled(context, member_id);
    } else if (requested_at + PURGE_DELAY <= clock.now()) await purge(context, member_id);
    else if (member?.deletion_requested_at === null) await markRequested(context, member_id, requested_at);
  }
}
