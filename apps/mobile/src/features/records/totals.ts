import { measurements } from '@campus/contract/records';
import { measurementTypes, totalsOf, type MeasurementType, type Totals } from '@campus/domain/records';
import { addDays, localDay, localInstant, weekStartOf, type IsoDate } from '@campus/domain/time';
import { summarize, type LocalStore, type Span } from '@campus/sync';

export const daySpan = (first: IsoDate, days: number): Span => ({
  since: localInstant(first),
  until: localInstant(addDays(first, days)),
});

export const readTotals = (store: LocalStore, type: MeasurementType, spans: Span[]): Promise<Totals[]> =>
  summarize(store, measurements, type, spans, totalsOf);

export const RANGES = {
  week: { steps: 7, days: 1, tickEvery: 1, tick: 'weekday' },
  month: { steps: 30, days: 1, tickEvery: 7, tick: 'day' },
  year: { steps: 53, days: 7, tickEvery: 13, tick: 'month' },
} as const;

/** The first day of each step of a chart that ends today. */
export function startsOf(range: keyof typeof RANGES, today: IsoDate): IsoDate[] {
  const { steps, days } = RANGES[range];
  const last = days === 1 ? today : weekStartOf(today);
  return Array.from({ length: steps }, (_, index) => addDays(last, (index + 1 - steps) * days));
}

/** Few enough that a tap meanwhile is answered at once. */
const SPANS_AT_A_TIME = 8;

/** Works out the charts' totals ahead, so that none is slow the first time that it is opened. */
export async function prepareCharts(store: LocalStore): Promise<void> {
  const today = localDay(store.now());
  for (const group of measurementTypes) {
    if ((await store.list(measurements, { group, limit: 1 })).length === 0) continue;
    for (const range of ['month', 'year'] as const) {
      const spans = startsOf(range, today).map((start) => daySpan(start, RANGES[range].days));
      while (spans.length > 0) await readTotals(store, group, spans.splice(0, SPANS_AT_A_TIME));
    }
  }
}
