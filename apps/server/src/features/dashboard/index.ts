import { setImmediate } from 'node:timers/promises';
import type { RouteReply } from '@campus/contract';
import { getDashboard, SMALLEST_REPORTED_GROUP } from '@campus/contract/dashboard';
import { addDays, DAY, dayInZone, eachDay } from '@campus/domain/time';
import { sql } from 'kysely';
import { batched } from '../../platform/batching.ts';
import type { Context, Feature } from '../../platform/context.ts';
import { endpoint } from '../../platform/http/endpoint.ts';

const DAYS = 30;
/** The ledger is read a few members at a time, so that no other request waits for it. */
const MEMBERS_PER_QUERY = 200;

const FIGURES = {
  recording: "case when reason = 'record' then 1 end",
  lessons: "case when reason = 'lesson' then 1 end",
  issued: "case when delta > 0 and reason <> 'refund' then delta end",
  spent: "case when reason in ('redeem', 'refund') then -delta end",
};
type Figure = keyof typeof FIGURES;
const NAMES = Object.keys(FIGURES) as Figure[];

const unlessFew = (people: number, figure: number): number | null =>
  people > 0 && people < SMALLEST_REPORTED_GROUP ? null : figure;

async function readDashboard({ db, clock, config }: Context): Promise<RouteReply<typeof getDashboard>> {
  const today = dayInZone(clock.now(), config.CAMPUS_TIME_ZONE);
  const first = addDays(today, 1 - DAYS);
  const perMember = sql.raw(NAMES.map((name) => `sum(${FIGURES[name]}) as ${name}`).join(', '));
  const perDay = sql.raw(
    NAMES.map((name) => `coalesce(sum(${name}), 0) as ${name}, count(${name}) as ${name}_people`).join(', '),
  );
  const sums = new Map<string, number>();
  const sum = (key: string): number => sums.get(key) ?? 0;
  const add = (key: string, amount: number): unknown => sums.set(key, sum(key) + amount);

  for (let after: string | undefined = ''; after !== undefined; await setImmediate()) {
    const members: { id: string; balance: number; last_seen_at: number }[] = await db.read
      .selectFrom('members')
      .select(['id', 'balance', 'last_seen_at'])
      .where('id', '>', after)
      .where('onboarded_at', 'is not', null)
      .orderBy('id')
      .limit(MEMBERS_PER_QUERY)
      .execute();
    for (const { balance, last_seen_at } of members) {
      add('members', 1);
      add('outstanding', balance);
      add('active', Number(last_seen_at > clock.now() - 7 * DAY));
    }
    const { rows } = await sql<{ day: string } & Record<Figure | `${Figure}_people`, number>>`
      select day, ${perDay} from (
        select day, ${perMember} from ledger
        where member_id in (select id from ${db.given<{ id: string }>({ id: 'text' }, members)}) and day >= ${first} group by member_id, day
      ) as each_member group by day`.execute(db.read);
    for (const { day, ...figures } of rows)
      for (const [name, amount] of Object.entries(figures)) add(day + name, amount);
    after = members.at(-1)?.id;
  }

  const of = (day: string, name: Figure): number | null =>
    unlessFew(sum(`${day}${name}_people`), sum(day + name + (name === 'recording' ? '_people' : '')));
  return {
    members: unlessFew(sum('members'), sum('members')),
    activeThisWeek: unlessFew(sum('active'), sum('active')),
    outstanding: unlessFew(sum('members'), sum('outstanding')),
    days: eachDay(first, today).map((day) => ({
      day,
      recording: of(day, 'recording'),
      lessons: of(day, 'lessons'),
      issued: of(day, 'issued'),
      spent: of(day, 'spent'),
    })),
  };
}

export const dashboardFeature: Feature = {
  name: 'dashboard',
  endpoints(context) {
    const shared = batched(
      async (calls: null[]) =>
        Array<RouteReply<typeof getDashboard>>(calls.length).fill(await readDashboard(context)),
      { maxWeight: Infinity },
    );
    return [endpoint(getDashboard, () => shared(null))];
  },
};
