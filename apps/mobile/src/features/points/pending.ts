import { CAMPUS_SETTINGS_ID, campusSettings } from '@campus/contract/campus';
import { ledger } from '@campus/contract/points';
import { measurements } from '@campus/contract/records';
import { EARNING_RECORDS_PER_DAY } from '@campus/domain/points';
import { DAY, dayInZone } from '@campus/domain/time';
import type { LocalStore } from '@campus/sync';

/** The ids of this week's records that have earned points, and of unsent ones that will once they arrive. */
export async function recordsThatWillEarn(
  store: LocalStore,
): Promise<{ earned: Set<string>; pending: Set<string> }> {
  const since = store.now() - 7 * DAY;
  const timeZone = (await store.get(campusSettings, CAMPUS_SETTINGS_ID))?.timeZone ?? 'UTC';
  // The queue is read first: a record that is answered between the two reads is then in both, never in neither.
  const unsent = await store.pending(measurements);
  const paid = (await store.list(ledger, { from: since - DAY }))
    .map(({ data }) => data)
    .filter(({ reason }) => reason === 'record');
  const earned = new Set(paid.map(({ refId }) => refId));
  const days = paid.map(({ day }) => day);
  const pending = new Set<string>();
  for (const { id, data } of unsent) {
    if (!data?.loggedAt || data.loggedAt < since || earned.has(id) || pending.has(id)) continue;
    const day = dayInZone(data.loggedAt, timeZone);
    if (days.filter((used) => used === day).length >= EARNING_RECORDS_PER_DAY) continue;
    days.push(day);
    pending.add(id);
  }
  return { earned, pending };
}
