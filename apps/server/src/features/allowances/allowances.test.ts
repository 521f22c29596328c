import { getAccount } from '@campus/contract/accounts';
import { measurements } from '@campus/contract/records';
import { SECOND } from '@campus/domain/time';
import { expect, test } from 'vitest';
import { campusForTest, outcome, upload } from '../../testing/index.ts';
import { measureBusyMembers } from './storage.ts';

const noted = (count, prefix = 'r') =>
  Array.from({ length: count }, (_, index) => ({
    id: `${prefix}${index}`,
    data: { type: 'weight', value1: 70, takenAt: index, note: 'n'.repeat(2000) },
  }));

test('a member who calls too fast waits, keeps the queue and slows nobody else', async () => {
  const campus = await campusForTest({ env: { MEMBER_REQUESTS_PER_SECOND: '0.1' } });
  const [hasty, other] = [await campus.member(), await campus.member()];
  const device = await hasty.device();
  // 300 long notes count as 39 requests, of the 50 that this pace saves up.
  await device.store.write(measurements, noted(300));
  await device.sync();
  await device.store.write(measurements, noted(300, 'more'));
  expect([(await device.engine.sync()).problem, await device.store.pendingCount()]).toEqual([
    'too_many_attempts',
    300,
  ]);
  let answered = 0;
  while (answered < 50 && (await outcome(hasty.api(getAccount))) === 'ok') answered++;
  expect([answered, await outcome(other.api(getAccount))]).toEqual([10, 'ok']);
  const headers = { authorization: `Bearer ${hasty.token}` };
  expect((await campus.app.inject({ url: '/api/account', headers })).headers['retry-after']).toBe('10');

  campus.clock.advance(500 * SECOND);
  await device.sync();
  expect(await device.store.pendingCount()).toBe(0);
});

test('a full account takes deletes and nothing new, until there is room again', async () => {
  const campus = await campusForTest({ env: { MEMBER_STORAGE_MB: '1' } });
  const member = await campus.member();
  const device = await member.device();
  const save = async (rows) => {
    await device.store.write(measurements, rows);
    await device.sync();
    await measureBusyMembers(campus.context);
    return (await device.store.needsAttention()).map(({ id, reason }) => [id, reason]);
  };
  const importing = async () => {
    const headers = { authorization: `Bearer ${member.token}` };
    const file = 'date,weight (kg)\n2025-01-01,70\n';
    return (await upload(campus, headers, '/api/imports?timeZone=UTC', file)).json().code;
  };
  expect([await save(noted(400)), await save(noted(100, 'more'))]).toEqual([[], []]);
  const refused = [['late0', 'account_full']];
  expect([await save(noted(1, 'late')), await importing()]).toEqual([refused, 'account_full']);

  await save(noted(100).map(({ id }) => ({ id, data: null })));
  expect([await save(noted(1, 'later')), await importing()]).toEqual([refused, undefined]);
  const second = await member.device();
  await second.sync();
  expect(await second.store.list(measurements)).toHaveLength(401);
});
