import { requestDeletion } from '@campus/contract/deletion';
import { expect, test } from 'vitest';
import { campusForTest } from '../../testing/index.ts';
import { postPoints } from '../points/index.ts';
import { MEMBER_STATE } from './member-changes.ts';
import { changeMembersAsRead } from './member-transactions.ts';

const read = ({ context }) =>
  context.db.read
    .selectFrom('members')
    .select(['id', ...MEMBER_STATE])
    .execute();

test.each([
  ['nothing happened', () => undefined, 'new', { locked: [false], balance: 10 }],
  ['they were paid', (member) => member.grant(100), 'new', { locked: [false, true], balance: 110 }],
  [
    'they asked to leave',
    (member) => member.api(requestDeletion),
    'new',
    { locked: [false, true], balance: 5 },
  ],
  ['the payment is a repeat', () => undefined, 'old', { locked: [false, true], balance: 5 }],
])('paying a member who was read without a lock, when %s', async (_, meanwhile, refId, expected) => {
  const campus = await campusForTest();
  const member = await campus.member();
  async function pay(asRead, reference) {
    const locked = [];
    await changeMembersAsRead(campus.context, asRead, async (changes) => {
      locked.push(changes.isLocked);
      if (changes.member(member.id).deletion_requested_at !== null) return;
      await postPoints(changes, [{ memberId: member.id, reason: 'adjustment', refId: reference, delta: 5 }]);
    });
    return locked;
  }
  await pay(await read(campus), 'old');
  const asRead = await read(campus);
  await meanwhile(member);
  expect({ locked: await pay(asRead, refId), balance: await member.balance() }).toEqual(expected);
});

test('of two readings of one member, the older one never gives the answer', async () => {
  const campus = await campusForTest();
  const member = await campus.member();
  const [older] = await read(campus);
  await member.grant(100);
  const [newer] = await read(campus);
  const balanceFrom = (...readings) =>
    changeMembersAsRead(campus.context, readings, (changes) => changes.member(member.id).balance);
  expect([await balanceFrom(older, newer), await balanceFrom(newer, older)]).toEqual([100, 100]);
});
