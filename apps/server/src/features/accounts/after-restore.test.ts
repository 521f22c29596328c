import {
  checkHeldData,
  endSignIn,
  giveConsent,
  listSignIns,
  setPassword,
  signInWithPassword,
  withdrawConsent,
} from '@campus/contract/accounts';
import { checkups, linkCheckups } from '@campus/contract/checkups';
import { saveStaff } from '@campus/contract/staff';
import { expect, test } from 'vitest';
import { campusForTest, outcome } from '../../testing/index.ts';
import { finishRestore } from '../operations/index.ts';
import { listMemberRows } from '../sync/index.ts';
import { registeredMember } from './account-ids.ts';
import { hasConsent } from './consents.ts';

const device = { kind: 'phone', name: '' };

/** Gives the way to put these tables' rows back as they are now. The register is not among them. */
async function backUp({ db }) {
  const tables = ['members', 'member_rows', 'staff'];
  const rows = await Promise.all(tables.map((table) => db.read.selectFrom(table).selectAll().execute()));
  return () =>
    db.write(async (tx) => {
      for (const table of ['staff_sessions', ...tables]) await tx.deleteFrom(table).execute();
      for (const [index, table] of tables.entries()) await tx.insertInto(table).values(rows[index]).execute();
    });
}

test('a restore brings back no withdrawn consent, old password, signed-out device or dismissed operator', async () => {
  const campus = await campusForTest({ demo: true });
  const { context } = campus;
  const [careful, steady] = [await campus.member(), await campus.member()];
  const [admin, dismissed] = [await campus.staff('admin'), await campus.staff()];
  const password = 'the password in the backup';
  for (const { api } of [careful, steady]) {
    await api(withdrawConsent, { params: { kind: 'outsideAi' } });
    campus.clock.advance(1);
    for (const kind of ['outsideAi', 'checkupLinking'])
      await api(giveConsent, { params: { kind }, body: { version: 1 } });
    await api(linkCheckups, { body: { onPhone: false } });
    await api(setPassword, { body: { password } });
  }
  const goBack = await backUp(context);

  for (const kind of ['outsideAi', 'checkupLinking'])
    await careful.api(withdrawConsent, { params: { kind } });
  await careful.api(setPassword, { body: { password: 'chosen since the first leaked' } });
  const [{ id: signInId }] = (await careful.api(listSignIns)).signIns;
  await careful.api(endSignIn, { params: { id: signInId } });
  await admin.api(saveStaff, { body: { email: dismissed.email, role: 'operator', disabled: true } });
  await goBack();
  await finishRestore(context);

  const stateOf = async ({ id, email }) => [
    await hasConsent(context.db.read, id, 'outsideAi'),
    (await listMemberRows(context.db.read, id, checkups)).length,
    await outcome(campus.api(signInWithPassword, { body: { email, password, device } })),
  ];
  expect([await stateOf(careful), await stateOf(steady)]).toEqual([
    [false, 0, 'wrong_password'],
    [true, 10, 'ok'],
  ]);
  const held = [{ accountId: careful.id, signInId, signedInAt: 0 }];
  expect((await campus.api(checkHeldData, { body: { held } })).wipe).toEqual([careful.id]);
  const enabled = context.db.read.selectFrom('staff').select('id').where('disabled_at', 'is', null);
  expect(await enabled.execute()).toEqual([{ id: admin.id }]);
});

test('first sign-ins at once share one id, and an id that has ended is never given again', async () => {
  const { context } = await campusForTest();
  const { db } = context;
  const idNow = async () => (await registeredMember(context, 'ana@example.edu')).id;
  const ids = new Set(await Promise.all([idNow(), idNow(), idNow()]));
  const [member_id] = ids;
  // As a crash leaves it: the account is gone, and the register still has its address.
  await db.write((tx) => tx.deleteFrom('members').execute());
  await db.register.insertInto('deletions').values({ member_id, requested_at: 0, purged_at: 0 }).execute();
  expect([ids.size, ids.has(await idNow())]).toEqual([1, false]);
});
