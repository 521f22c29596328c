import { schedules } from '@campus/contract/medications';
import { measurements } from '@campus/contract/records';
import { dosesOn } from '@campus/domain/medications';
import { addDays, type IsoDate } from '@campus/domain/time';
import type { LocalStore } from '@campus/sync';

/** Moving a dose that has been answered today would ask for it a second time, so such a change begins tomorrow. */
export async function firstDayOfChange(
  store: LocalStore,
  course: string,
  times: string[],
  today: IsoDate,
): Promise<IsoDate> {
  const own = (await store.list(schedules)).map(({ data }) => data).filter((one) => one.course === course);
  for (const { id, time } of dosesOn(own, today))
    if (!times.includes(time) && (await store.get(measurements, id))) return addDays(today, 1);
  return today;
}
