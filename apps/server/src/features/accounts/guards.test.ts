import { createApi } from '@campus/contract';
import { getAccount } from '@campus/contract/accounts';
import { HOUR } from '@campus/domain/time';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { addCrowd } from '../../testing/crowd.ts';
import { campusForTest } from '../../testing/index.ts';
import { changeMembers } from '../sync/index.ts';

test.skipIf(!process.env.TEST_DATABASE_URL)(
  'noting sign-ins as used locks members in the order that saves do',
  async () => {
    const campus = await campusForTest();
    const { db } = campus.context;
    const crowd = await addCrowd(campus.context, 2);
    const [first, second] = await db.read.selectFrom('members').select('id').orderBy('id').execute();
    // This moves the first member behind the second in the table.
    await sql`update members set last_seen_at = 0 where id = ${first.id}`.execute(db.writer);
    await sql`analyze members`.execute(db.writer);
    campus.clock.advance(2 * HOUR);
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    let requests;
    await changeMembers(campus.context, [first.id], async ({ tx }) => {
      requests = crowd.map(({ token }) =>
        createApi(campus.transport({ authorization: `Bearer ${token}` }))(getAccount),
      );
      await expect
        .poll(async () => (await waiting.execute(db.read)).rows, { timeout: 20_000 })
        .toHaveLength(1);
      await sql`select from members where id = ${second.id} for no key update nowait`.execute(tx);
    }).finally(() => Promise.all(requests));
  },
);
