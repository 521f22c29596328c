import { measurements } from '@campus/contract/records';
import { totalsOf, type MeasurementType, type Totals } from '@campus/domain/records';
import { addDays, localInstant, type IsoDate } from '@campus/domain/time';
import { summarize, type LocalStore, type Span } from '@campus/sync';

export const daySpan = (first: IsoDate, days: number): Span => ({
  since: localInstant(first),
  until: localInstant(addDays(first, days)),
});

export const readTotals = (store: LocalStore, type: MeasurementType, spans: Span[]): Promise<Totals[]> =>
  summarize(store, measurements, type, spans, totalsOf);
