import { checkIn, formTeam, getTeams, joinMission, joinTeam, missions } from '@campus/contract/missions';
import { ledger } from '@campus/contract/points';
import { DAY, dayInZone } from '@campus/domain/time';
import { expect, test } from 'vitest';
import { campusForTest, outcome, publishMission } from '../../testing/index.ts';
import { closeDueMissions } from './index.ts';

const params = { id: 'walk' };
const report = (campus, member, total = 1, day = dayInZone(campus.clock.now(), 'Asia/Seoul')) =>
  outcome(member.api(checkIn, { params, body: { day, total } }));

test('a close that runs late, and twice at once, pays once; a zero payout writes no row', async () => {
  const campus = await campusForTest();
  await publishMission((await campus.staff()).api);
  const [keen, idle] = [await campus.member(), await campus.member()];
  expect(await report(campus, keen)).toBe('not_joined');
  for (const member of [keen, keen, idle]) await member.api(joinMission, { params });
  await report(campus, idle);
  await report(campus, idle, 0);
  for (let day = 0; day < 7; day++, campus.clock.advance(DAY))
    await Promise.all([report(campus, keen), report(campus, keen, 2)]);
  expect(await report(campus, keen, 1, '2027-01-10')).toBe('not_today');
  campus.clock.advance(2 * DAY);
  await closeDueMissions(campus.context);
  expect(await keen.balance()).toBe(0);
  const device = await keen.device();
  await device.sync();
  campus.clock.advance(20 * DAY);
  await Promise.all([closeDueMissions(campus.context), closeDueMissions(campus.context)]);
  expect(await campus.context.db.read.selectFrom('ledger').select(['member_id', 'delta']).execute()).toEqual([
    { member_id: keen.id, delta: 63 },
  ]);
  await Promise.all([device.sync(), (await keen.device()).sync()]);
  expect(await device.store.list(ledger)).toMatchObject([{ data: { reason: 'mission', delta: 63 } }]);
  expect([device.store.state.balance, await report(campus, keen)]).toEqual([63, 'mission_ended']);
});

test('drafts are unseen, and terms lock at the first join', async () => {
  const campus = await campusForTest();
  const [{ api }, member] = [await campus.staff(), await campus.member()];
  await publishMission(api, {}, 'draft');
  const device = await member.device();
  await device.sync();
  expect([await device.store.list(missions), await outcome(member.api(joinMission, { params }))]).toEqual([
    [],
    'not_found',
  ]);
  await publishMission(api, { maxPoints: 5 });
  await publishMission(api);
  await member.api(joinMission, { params });
  expect([
    await outcome(publishMission(api, { maxPoints: 5 })),
    await outcome(publishMission(api, {}, 'archived')),
    await outcome(publishMission(api, { teamsAllowed: false })),
  ]).toEqual(['mission_locked', 'mission_running', 'ok']);
});

test('a team holds eight, and is ranked by its average from three', async () => {
  const campus = await campusForTest();
  await publishMission((await campus.staff()).api);
  const members = await Promise.all(Array.from({ length: 10 }, () => campus.member()));
  for (const member of members) await member.api(joinMission, { params });
  const [first, second, ...rest] = members;
  const { own } = await first.api(formTeam, { params, body: { name: 'Owls', nickname: 'A' } });
  const enter = (member) =>
    outcome(member.api(joinTeam, { params, body: { code: ` ${own.code.toLowerCase()}`, nickname: 'B' } }));
  await enter(second);
  for (const member of [first, second]) await report(campus, member);
  expect(await first.api(getTeams, { params })).toEqual({
    ranking: [],
    own: { ...own, nicknames: ['A', 'B'] },
  });
  expect((await Promise.all(rest.map(enter))).filter((result) => result === 'team_full')).toHaveLength(2);
  expect((await first.api(getTeams, { params })).ranking).toEqual([
    { name: 'Owls', size: 8, rank: 1, percent: 2 },
  ]);
});
