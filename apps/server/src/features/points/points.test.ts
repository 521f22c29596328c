import { ledger } from '@campus/contract/points';
import { measurements } from '@campus/contract/records';
import { DAY, dayInZone } from '@campus/domain/time';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { m012_record_slots } from '../../migrations/index.ts';
import { startTestCampus, type TestCampus } from '../../testing/campus.ts';
import { changeMembers } from '../sync/index.ts';
import { postPoints } from './index.ts';

let campus: TestCampus;
beforeAll(async () => void (campus = await startTestCampus()));
afterAll(() => campus.close());

const log = (device, id, more = {}) =>
  device.store.put(measurements, id, {
    type: 'weight',
    value1: 70,
    takenAt: campus.clock.now(),
    loggedAt: campus.clock.now(),
    ...more,
  });

test('five records a day earn; edits, deletes and imports change nothing', async () => {
  const device = await (await campus.member()).device();
  await log(device, 'imported', { importId: 'file' });
  for (const id of ['a', 'b', 'c', 'a']) await log(device, id);
  await device.sync();
  expect(device.store.state.balance).toBe(6);
  await device.store.remove(measurements, 'b');
  for (const id of ['b', 'd', 'e', 'f']) await log(device, id);
  await device.sync();
  expect((await device.store.list(ledger)).map(({ data }) => data.refId)).toEqual(['a', 'b', 'c', 'd', 'e']);
  expect([device.store.state.balance, (await device.store.get(measurements, 'f')).value1]).toEqual([10, 70]);
});

test('devices that sync at once share the five slots', async () => {
  const member = await campus.member();
  const devices = await Promise.all(Array.from({ length: 8 }, () => member.device()));
  await Promise.all(devices.map((device, index) => log(device, `r${index}`)));
  await Promise.all(devices.map((device) => device.sync()));
  expect(await member.balance()).toBe(10);
});

test('the day is held between onboarding, a week before arrival, and arrival', async () => {
  const device = await (await campus.member()).device();
  const dayOf = async (id) => (await device.store.get(ledger, `record:${id}`)).day;
  const daysAgo = (days) => dayInZone(campus.clock.now() - days * DAY, 'Asia/Seoul');
  campus.clock.advance(2 * DAY);
  await log(device, 'early', { loggedAt: campus.clock.now() - 5 * DAY });
  await device.sync();
  expect(await dayOf('early')).toBe(daysAgo(2));
  campus.clock.advance(30 * DAY);
  for (const days of [20, 3, -9])
    await log(device, `r${days}`, { loggedAt: campus.clock.now() - days * DAY });
  await device.sync();
  expect([await dayOf('r20'), await dayOf('r3'), await dayOf('r-9')]).toEqual([
    daysAgo(7),
    daysAgo(3),
    daysAgo(0),
  ]);
});

test('a reference pays once, and an overdraft changes nothing', async () => {
  const member = await campus.member();
  const post = (...postings) =>
    changeMembers(campus.context, [member.id], (changes) =>
      postPoints(
        changes,
        postings.map((posting) => ({ memberId: member.id, ...posting })),
      ),
    );
  const lesson = { reason: 'lesson', refId: 'l', delta: 40 };
  await Promise.all([post(lesson, lesson), post(lesson)]);
  await expect(post({ reason: 'redeem', refId: 'c', delta: -50 })).rejects.toMatchObject({
    code: 'not_enough_points',
  });
  expect(
    await campus.context.db.read
      .selectFrom('ledger')
      .select('delta')
      .where('member_id', '=', member.id)
      .execute(),
  ).toEqual([{ delta: 40 }]);
  expect(await member.balance()).toBe(40);
});

test('the database itself refuses a negative balance and an edited ledger', async () => {
  await (await campus.member()).grant(5);
  const { db } = campus.context;
  await expect(db.write((tx) => tx.updateTable('members').set({ balance: -1 }).execute())).rejects.toThrow(
    /check/i,
  );
  await expect(db.write((tx) => tx.updateTable('ledger').set({ delta: 1 }).execute())).rejects.toThrow(
    /append-only/,
  );
});

test('each day has five slots, in whatever order and groups its records arrive', async () => {
  const syncs = fc.array(fc.array(fc.nat({ max: 2 }), { maxLength: 7 }), { maxLength: 8 });
  const holds = async (groups) => {
    const member = await campus.member();
    campus.clock.advance(3 * DAY);
    const device = await member.device();
    let count = 0;
    for (const group of groups) {
      for (const ago of group) await log(device, `r${count++}`, { loggedAt: campus.clock.now() - ago * DAY });
      await device.sync();
    }
    const earned = (ago) => 2 * Math.min(5, groups.flat().filter((one) => one === ago).length);
    expect(await member.balance()).toBe(earned(0) + earned(1) + earned(2));
  };
  await fc.assert(fc.asyncProperty(syncs, holds), { numRuns: 15 });
});

test('slots used before members counted them stay used', async () => {
  const { db } = campus.context;
  const member = await campus.member();
  const device = await member.device();
  for (const id of ['a', 'b', 'c', 'd']) await log(device, id);
  await device.sync();
  await db.write(async (tx) => {
    await sql`alter table members drop column record_day`.execute(tx);
    await sql`alter table members drop column record_slots`.execute(tx);
    await m012_record_slots(tx, db);
  });
  for (const id of ['e', 'f']) await log(device, id);
  await device.sync();
  expect(await member.balance()).toBe(10);
});
