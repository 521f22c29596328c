import { createApi } from '@campus/contract';
import { checkCode, markUsed, redeemCoupon, saveCoupon } from '@campus/contract/coupons';
import { checkIn, joinMission } from '@campus/contract/missions';
import { dayInZone, HOUR } from '@campus/domain/time';
import { PostgresDialect, sql, SqliteDialect } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openCampus } from '../campus.ts';
import { expireDue } from '../features/coupons/index.ts';
import { closeDueMissions } from '../features/missions/index.ts';
import type { Database } from '../platform/database/index.ts';
import { transact } from '../platform/database/transaction.ts';
import { createHttpServer } from '../platform/http/server.ts';
import { seededRandom } from '../platform/random.ts';
import { injecting, TestClock, type TestCampus } from '../testing/campus.ts';
import { addCrowd } from '../testing/crowd.ts';
import {
  campusForTest,
  offer,
  ON_POSTGRES,
  outcome,
  publishCoupon,
  publishMission,
  SOAK,
  UNPACED,
} from '../testing/index.ts';
import { BankBooks, MISSION_POINTS } from './testing/bank-books.ts';
import { commitThroughWrite } from './testing/commit-through-write.ts';
import { save } from './testing/saving.ts';

const OPERATIONS = SOAK ? 100_000 : 1500;
const [AT_ONCE, MEMBERS, COST] = [16, 12, 6];
const REFUSALS = ['not_enough_points', 'out_of_stock'];
const RARE_REFUSALS = ['too_many_coupons', 'coupon_expired', 'mission_ended', 'not_found'];

/** A server with its own connections. Campus time races ahead, while sign-ins stay fresh on the real clock. */
async function openServer(campus: TestCampus, clock: TestClock, weaken: (db: Database) => unknown) {
  const context = await openCampus({ ...campus.context, clock });
  await weaken(context.db);
  const app = await createHttpServer(context);
  onTestFinished(() => app.close().then(() => context.db.close()));
  return { context, as: (headers) => createApi(injecting(app, headers)) };
}

/** Earns, redeems, uses, expires and closes at once, on two servers where the database allows. */
async function runBank(operations: number, weaken = (_db: Database): unknown => undefined) {
  const [campus, clock, random] = [await campusForTest({ env: UNPACED }), new TestClock(), seededRandom(8)];
  const books = new BankBooks({ cup: Math.ceil(operations / 20), bun: Math.ceil(operations / 50) });
  const [operator, terms] = [await campus.staff(), { cost: COST, validDays: 1 }];
  await publishCoupon(operator.api, books.firstStock.cup, terms);
  await operator.api(saveCoupon, {
    params: { id: 'bun' },
    body: { ...offer, ...terms, firstStock: books.firstStock.bun },
  });
  const [clerk, members] = [await campus.staff('clerk', 'cafe'), await addCrowd(campus.context, MEMBERS)];
  const servers = [await openServer(campus, clock, weaken)];
  if (ON_POSTGRES) servers.push(await openServer(campus, clock, weaken));
  const [recent, missionDays] = [[], new Set()];

  async function operate(step: number): Promise<unknown> {
    const [server, { id: memberId, token }, roll] = [
      random.pick(servers),
      random.pick(members),
      random.int(100),
    ];
    const api = server.as({ authorization: `Bearer ${token}` });
    const today = dayInZone(clock.now(), 'Asia/Seoul');
    if (step % 8 === 0) clock.advance(HOUR);
    // Neighbouring steps share ids, so that a request can meet its own repeat.
    if (roll < 35) return save(api, memberId, [`r${step >> 3}`], clock.now());
    if (roll < 60) {
      const [couponId, requestId] = [random.pick(['cup', 'bun']), `q${step >> 4}`];
      const { redemptionId } = await api(redeemCoupon, {
        params: { id: couponId },
        body: { requestId, cost: COST },
      });
      books.issued.set(redemptionId, { memberId, couponId, request: [memberId, couponId, requestId].join() });
      return recent.push({ id: redemptionId, token });
    }
    if (roll < 72 && recent.length > 0) {
      const { id, token: owner } = random.pick(recent.slice(-40));
      if (roll < 66) await server.as({ authorization: `Bearer ${owner}` })(markUsed, { params: { id } });
      else {
        const { code } = await server.context.db.read
          .selectFrom('redemptions')
          .select('code')
          .where('id', '=', id)
          .executeTakeFirstOrThrow();
        const { verdict } = await server.as(clerk.headers)(checkCode, {
          body: { code, confirmation: `c${step}` },
        });
        if (verdict !== 'confirmed') return;
        books.confirmations.push(id);
      }
      return books.served.add(id);
    }
    if (roll < 78) return expireDue(server.context);
    if (roll < 84) return closeDueMissions(server.context);
    // A mission lasts one day, so that its last check-ins race its close.
    if (!missionDays.has(today)) {
      missionDays.add(today);
      const mission = { maxPoints: MISSION_POINTS, startDate: today, endDate: today };
      return publishMission(server.as(operator.headers), mission, 'published', today);
    }
    await api(joinMission, { params: { id: today } });
    await api(checkIn, { params: { id: today }, body: { day: today, total: 1 } });
    return books.checkIns.add(`${memberId}/${today}`);
  }

  const outcomes = new Set<string>();
  let next = 0;
  await Promise.all(
    Array.from({ length: AT_ONCE }, async () => {
      while (next < operations) outcomes.add(await outcome(operate(next++)));
    }),
  );
  clock.advance(100 * HOUR);
  await Promise.all(servers.flatMap(({ context }) => [expireDue(context), closeDueMissions(context)]));
  return { books, outcomes, problems: await books.problems(campus.context) };
}

test('balances equal the ledger, stock is conserved, and nothing pays twice', async () => {
  const { books, outcomes, problems } = await runBank(OPERATIONS);
  expect(problems).toEqual([]);
  expect(outcomes.difference(new Set(RARE_REFUSALS))).toEqual(new Set(['ok', ...REFUSALS]));
  for (const count of [
    books.confirmations.length,
    books.checkIns.size,
    books.issued.size - books.served.size,
  ])
    expect(count).toBeGreaterThan(OPERATIONS / 200);
});

/** Every member seems unchanged since being read, so that a lost update goes through. */
async function withoutVersionCheck(db: Database): Promise<void> {
  const withoutKeyOnVersion = [
    'create table unkeyed as select * from member_rows',
    'drop table member_rows',
    'alter table unkeyed rename to member_rows',
    'create unique index rows_by_id on member_rows (member_id, collection, id)',
  ];
  if (!ON_POSTGRES) for (const statement of withoutKeyOnVersion) await sql.raw(statement).execute(db.writer);
  const { given } = db;
  db.lockingRows = sql``;
  db.given = (columns, rows) =>
    'read_version' in columns
      ? sql`(select id, members.version as read_version, given.version, given.balance, given.record_day, given.record_slots
          from ${given(columns, rows)} join members using (id))`.as('given')
      : given(columns, rows);
}

/** A write's statements still run in order, but each commits by itself. */
async function withoutTransactions(db: Database): Promise<void> {
  const dialect = new (ON_POSTGRES ? PostgresDialect : SqliteDialect)({});
  await withoutVersionCheck(db);
  commitThroughWrite(db);
  db.write = (work) => {
    let last: Promise<unknown> = Promise.resolve();
    const run = (statement) =>
      /^(begin|commit|rollback)$/.test(statement.sql) ? { rows: [] } : db.writer.executeQuery(statement);
    return transact(
      { dialect, begin: 'begin', pipeline: (statement) => (last = last.then(() => run(statement))) },
      work,
    );
  };
}

test('the bank test fails without the version check', async () => {
  const { problems } = await runBank(600, withoutVersionCheck);
  expect(problems).not.toEqual([]);
});

test('the bank test fails without transactions', async () => {
  const { problems } = await runBank(600, withoutTransactions);
  expect(problems).not.toEqual([]);
});

test.skipIf(!ON_POSTGRES)('the bank test fails without row locks', async () => {
  const { problems } = await runBank(600, async (db) => {
    await withoutVersionCheck(db);
    db.forUpdate = (query) => query;
  });
  expect(problems).not.toEqual([]);
});
