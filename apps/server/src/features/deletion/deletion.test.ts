import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  checkHeldData,
  endSignIn,
  getAccount,
  listSignIns,
  withdrawConsent,
} from '@campus/contract/accounts';
import { listCatalogue, listStatements, markUsed, redeemCoupon } from '@campus/contract/coupons';
import { cancelDeletion, requestDeletion, retireAddress } from '@campus/contract/deletion';
import { formTeam, joinMission } from '@campus/contract/missions';
import { measurements } from '@campus/contract/records';
import { DAY } from '@campus/domain/time';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { runAllJobs } from '../../platform/jobs.ts';
import { campusForTest, outcome, publishCoupon, publishMission, upload } from '../../testing/index.ts';
import { findProblems } from '../operations/index.ts';
import { compactAfterPurges } from './compact.ts';
import { followRegister, purge } from './lifecycle.ts';

const NOTE = 'a planted private note';
const mustWipe = async (campus, accountId, signedInAt, signInId = 'x') =>
  (await campus.api(checkHeldData, { body: { held: [{ accountId, signInId, signedInAt }] } })).wipe.length >
  0;

test('on day 14 no row of the member is left, in any table or in the files', async () => {
  const campus = await campusForTest();
  const { db, config } = campus.context;
  const operator = await campus.staff();
  await publishCoupon(operator.api, 10, { validDays: 30 });
  await publishMission(operator.api);
  const member = await campus.member({ email: 'leaving@example.edu' });
  await member.grant(100);
  const device = await member.device({ now: () => Date.UTC(2099, 0, 1) });
  await device.store.put(measurements, 'w', { type: 'weight', value1: 70, takenAt: 0, note: NOTE });
  await device.sync();
  await upload(
    campus,
    { authorization: `Bearer ${member.token}` },
    '/api/imports?timeZone=UTC',
    `date,weight (kg),note\n2025-01-01,70,${NOTE}\n`,
  );
  await member.api(joinMission, { params: { id: 'walk' } });
  await member.api(formTeam, { params: { id: 'walk' }, body: { name: NOTE, nickname: NOTE } });
  const [used] = await Promise.all(
    ['a', 'b'].map((requestId) =>
      member.api(redeemCoupon, { params: { id: 'cup' }, body: { requestId, cost: 50 } }),
    ),
  );
  await member.api(markUsed, { params: { id: used.redemptionId } });

  await member.api(requestDeletion);
  expect(await outcome(member.api(getAccount))).toBe('signed_out');
  const tablesWithTraces = async () => {
    const found = [];
    for (const { name, schema = 'public' } of await db.read.introspection.getTables()) {
      const rows =
        schema === 'public'
          ? JSON.stringify((await sql`select * from ${sql.table(name)}`.execute(db.read)).rows)
          : '';
      if ([member.id, member.email, NOTE].some((trace) => rows.includes(trace))) found.push(name);
    }
    return found;
  };
  campus.clock.advance(14 * DAY - 1);
  await followRegister(campus.context);
  expect((await tablesWithTraces()).length).toBeGreaterThan(6);
  campus.clock.advance(1);
  await followRegister(campus.context);
  expect(await tablesWithTraces()).toEqual([]);
  for (const name of readdirSync(config.DATA_DIR).filter((file) => file.includes('.sqlite')))
    expect(readFileSync(join(config.DATA_DIR, name)).includes(NOTE), name).toBe(false);

  const { api } = await campus.staff();
  expect([
    (await api(listCatalogue)).coupons[0].stock,
    (await api(listStatements, { query: { month: '2027-01' } })).statements[0].used,
  ]).toEqual([9, 1]);
  expect([await findProblems(campus.context), await mustWipe(campus, member.id, 0)]).toEqual([[], true]);
});

test('withdrawing the consent starts deletion; cancelling keeps the account, and older devices still wipe', async () => {
  const campus = await campusForTest();
  const before = campus.clock.now();
  await (
    await campus.member({ email: 'unsure@example.edu' })
  ).api(withdrawConsent, { params: { kind: 'processing' } });
  campus.clock.advance(DAY);
  const member = await campus.member({ email: 'unsure@example.edu' });
  expect([await member.api(getAccount), await outcome(member.api(listSignIns))]).toMatchObject([
    { state: 'deleting', purgeAt: before + 14 * DAY },
    'deletion_pending',
  ]);
  await member.api(cancelDeletion);
  campus.clock.advance(20 * DAY);
  await followRegister(campus.context);
  expect([
    (await member.api(getAccount)).state,
    await mustWipe(campus, member.id, before),
    await mustWipe(campus, member.id, before + DAY),
  ]).toEqual(['active', true, false]);

  const [{ id }] = (await member.api(listSignIns)).signIns;
  await member.api(endSignIn, { params: { id } });
  expect(await mustWipe(campus, member.id, before + DAY, id)).toBe(true);
});

test('a retired address starts afresh, and one unproven for a year is warned, then deleted', async () => {
  const campus = await campusForTest();
  const old = await campus.member();
  await (await campus.staff('admin')).api(retireAddress, { body: { email: old.email } });
  const next = await campus.member({ email: old.email });
  expect(next.id).not.toBe(old.id);
  const after = async (days) => {
    campus.clock.advance(days * DAY);
    await runAllJobs(campus.context);
    return [
      campus.mailbox.mails.length,
      (await campus.context.db.read.selectFrom('members').select('id').execute()).length,
    ];
  };
  expect([await after(364), await after(2), await after(31), await after(14)]).toEqual([
    [0, 1],
    [1, 1],
    [1, 1],
    [1, 0],
  ]);
});

test('a restore does not give a retired account to the next holder of its address', async () => {
  const campus = await campusForTest();
  const old = await campus.member();
  await (await campus.staff('admin')).api(retireAddress, { body: { email: old.email } });
  // The row as an older backup holds it.
  await campus.context.db.write((tx) =>
    tx
      .updateTable('members')
      .set({ email: old.email, deletion_requested_at: null })
      .where('id', '=', old.id)
      .execute(),
  );
  await followRegister(campus.context);
  expect((await campus.member({ email: old.email })).id).not.toBe(old.id);
});

test.skipIf(process.env.TEST_DATABASE_URL)(
  'compaction leaves no purged text in a file that has been much rewritten',
  async () => {
    const campus = await campusForTest();
    const { context } = campus;
    const people = [];
    for (let index = 0; index < 6; index++) {
      const member = await campus.member();
      people.push({ member, device: await member.device(), mark: index % 2 ? 'stays' : NOTE });
    }
    for (let write = 0; write < 1000; write++) {
      for (const { device, mark } of people) {
        const note = mark + 'x'.repeat((write * 37) % 170);
        await device.store.put(measurements, `r${(write * 7919) % 700}`, {
          type: 'weight',
          value1: 70,
          takenAt: 0,
          note,
        });
        if (write % 10 === 9) await device.sync();
      }
    }
    for (const { member } of people.filter(({ mark }) => mark === NOTE)) {
      await member.api(requestDeletion);
      await purge(context, member.id);
    }
    const holders = () =>
      readdirSync(context.config.DATA_DIR).filter(
        (name) =>
          name.includes('.sqlite') && readFileSync(join(context.config.DATA_DIR, name)).includes(NOTE),
      );
    const { member, device } = people[1];
    await device.store.put(measurements, 'meanwhile', { type: 'weight', value1: 70, takenAt: 0 });
    await Promise.all([compactAfterPurges(context), device.sync()]);
    const fresh = await member.device();
    await fresh.sync();
    expect(await fresh.store.list(measurements)).toHaveLength(701);
    expect(holders()).toEqual([]);
  },
);
