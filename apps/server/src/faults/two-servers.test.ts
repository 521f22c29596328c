import { createApi } from '@campus/contract';
import { getAccount, requestSignInMail, signInWithCode } from '@campus/contract/accounts';
import { DAY, dayInZone } from '@campus/domain/time';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { storeMission } from '../features/missions/index.ts';
import { findProblems } from '../features/operations/index.ts';
import { addCrowd } from '../testing/crowd.ts';
import { ON_POSTGRES, walk } from '../testing/index.ts';
import { realCampus } from '../testing/real-campus.ts';
import { httpApi } from '../testing/server-process.ts';
import { save } from './testing/saving.ts';

test.skipIf(!ON_POSTGRES)(
  'two servers share sign-ins, and killing either during a close pays nobody twice',
  async () => {
    const [campus, participants] = [await realCampus(), 4000];
    const ended = dayInZone(Date.now() - 2 * DAY, 'Asia/Seoul');
    await campus.with(async (context) => {
      await addCrowd(context, participants);
      await context.db.write(async (tx) => {
        await storeMission({ ...context, clock: { now: () => 0 } }, tx, {
          id: 'walk',
          status: 'published',
          mission: { ...walk, startDate: ended, endDate: ended },
        });
        await sql`insert into participations (mission_id, member_id, joined_at, days_met) select 'walk', id, 0, 1 from members`.execute(
          tx,
        );
      });
    });
    await campus.with(async (context) => {
      const paid = async () => (await context.db.read.selectFrom('ledger').select('delta').execute()).length;
      const doomed = await campus.serve();
      await expect.poll(paid, { interval: 5, timeout: 30_000 }).toBeGreaterThan(0);
      await doomed.stop('SIGKILL');
      expect(await paid()).toBeLessThan(participants);
      const [alsoDoomed, survivor] = await Promise.all([campus.serve(), campus.serve()]);
      await alsoDoomed.stop('SIGKILL');
      await expect.poll(paid, { timeout: 30_000 }).toBe(participants);
      expect([
        await findProblems(context),
        await context.db.read.selectFrom('members').select('balance').distinct().execute(),
      ]).toEqual([[], [{ balance: walk.maxPoints }]]);

      const [{ email }] = await context.db.read.selectFrom('members').select('email').limit(1).execute();
      const there = createApi(({ url, ...request }) => fetch(survivor.url + url, request));
      await there(requestSignInMail, { body: { email, language: 'en' } });
      const { token } = await there(signInWithCode, {
        body: { email, code: await campus.smtp.codeFor(email), device: { kind: 'phone', name: '' } },
      });
      const here = httpApi((await campus.serve()).url, token);
      expect((await save(here, (await here(getAccount)).id, ['w'])).balance).toBe(walk.maxPoints + 2);
    });
  },
);
