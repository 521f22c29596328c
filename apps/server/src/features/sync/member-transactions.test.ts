import { requestDeletion } from '@campus/contract/deletion';
import { expect, test } from 'vitest';
import { campusForTest } from '../../testing/index.ts';
import { postPoints } from '../points/index.ts';
import { MEMBER_STATE } from './member-changes.ts';
import { changeMembersAsRead } from './member-transactions.ts';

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
  const read = () =>
    campus.context.db.read
      .selectFrom('members')
      .select(['id', ...MEMBER_STATE])
      .execute();
  async function pay(asRead, reference) {
    const locked = [];
    await changeMembersAsRead(campus.context, asRead, async (changes) => {
      locked.push(changes.isLocked);
      if (changes.member(member.id).deletion_requested_at !== null) return;
      await postPoints(changes, [{ memberId: member.id, reason: 'adjustment', refId: reference, delta: 5 }]);
    });
    return locked;
  }
  await pay(await read(), 'old');
  const asRead = await read();
  await meanwhile(member);
  expect({ locked: await pay(asRead, refId), balance: await member.balance() }).toEqual(expected);
});
