import { consents } from '@campus/contract/accounts';
import { consentKindSchema } from '@campus/domain/accounts';
import type { Context } from '../../platform/context.ts';
import { decisionsOn } from '../../platform/decisions.ts';
import { hashToken } from '../../platform/secrets.ts';
import { changeMembers, readMemberRow } from '../sync/index.ts';
import { withdraw } from './consents.ts';

/** Withdraws consents, drops replaced passwords and signs devices out again, where the backup is older. */
export async function repeatDecisions(context: Context): Promise<void> {
  const { db } = context;
  for (const { subject_id: id, name, value } of await decisionsOn(context, 'consent')) {
    await changeMembers(context, [id], async (changes) => {
      const consent = await readMemberRow(changes.tx, id, consents, name);
      if (consent && consent.withdrawnAt === undefined && consent.givenAt <= Number(value))
        await withdraw(changes, id, consentKindSchema.parse(name));
    });
  }
  const memberWithId = (id: string) => db.read.selectFrom('members').selectAll().where('id', '=', id);
  for (const { subject_id: id, value } of await decisionsOn(context, 'password')) {
    const stored = (await memberWithId(id).executeTakeFirst())?.password_hash;
    if (stored && hashToken(stored) !== value)
      await db.write((tx) =>
        tx.updateTable('members').set({ password_hash: null }).where('id', '=', id).execute(),
      );
  }
  for (const { subject_id: member_id, name: id } of await decisionsOn(context, 'signOut')) {
    if (!(await memberWithId(member_id).executeTakeFirst())) continue;
    await db.write((tx) =>
      tx
        .insertInto('ended_sign_ins')
        .values({ id, member_id })
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
    );
  }
}
