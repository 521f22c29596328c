import type { InterestGroup } from '../accounts/index.ts';
import { dayNumber, type IsoDate } from '../time/index.ts';
import type { Lesson } from './lesson.ts';

interface Candidate {
  id: string;
  data: Pick<Lesson, 'interestGroups'>;
}

/** Moves day by day through the lessons not yet done: those of the member's interest first, then the rest. */
export function lessonOfTheDay<Row extends Candidate>(
  lessons: readonly Row[],
  done: ReadonlySet<string>,
  interest: InterestGroup | undefined,
  today: IsoDate,
): Row | undefined {
  const open = lessons.filter(({ id }) => !done.has(id));
  const ofInterest = open.filter(({ data }) => interest && data.interestGroups.includes(interest));
  const pool = ofInterest.length > 0 ? ofInterest : open;
  return pool[dayNumber(today) % pool.length];
}
