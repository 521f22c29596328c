import { setImmediate } from 'node:timers/promises';
import type { RouteReply } from '@campus/contract';
import { type getDashboard, SMALLEST_REPORTED_GROUP } from '@campus/contract/dashboard';
import { addDays, DAY, dayInZone, eachDay } from '@campus/domain/time';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';

const DAYS = 30;
/** The ledger is read a few members at a time, so that no other request waits for it. */
const MEMBERS_PER_QUERY = 100;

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

export type Figures = Omit<RouteReply<typeof getDashboard>, 'isRecounting'>;

export async function countFigures({ db, clock, config }: Context): Promise<Figures> {
  const countedAt = clock.now();
  const today = dayInZone(clock.now(), config.CAMPUS_TIME_ZONE);
  const days = eachDay(addDays(today, 1 - DAYS), today);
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
        where day in (${sql.join(days)}) and member_id > ${after} and member_id <= ${members.at(-1)?.id ?? after}
        group by day, member_id
      ) as each_member group by day`.execute(db.read);
    for (const { day, ...figures } of rows)
      for (const [name, amount] of Object.entries(figures)) add(day + name, amount);
    after = members.at(-1)?.id;
  }

  const of = (day: string, name: Figure): number | null =>
    unlessFew(sum(`${day}${name}_people`), sum(day + name + (name === 'recording' ? '_people' : '')));
  return {
    countedAt,
    members: unlessFew(sum('members'), sum('members')),
    activeThisWeek: unlessFew(sum('active'), sum('active')),
    outstanding: unlessFew(sum('members'), sum('outstanding')),
    days: days.map((day) => ({
      day,
      recording: of(day, 'recording'),
      lessons: of(day, 'lessons'),
      issued: of(day, 'issued'),
      spent: of(day, 'spent'),
    })),
  };
}
