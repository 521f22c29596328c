import * as z from 'zod';
import { isoDateSchema, yearOf, type IsoDate } from '../time/index.ts';
import { indicatorCodes, isPlausible, type IndicatorCode } from './indicators.ts';

export const TREND_YEARS = 10;

export type CheckupValues = Partial<Record<IndicatorCode, number>>;

export const checkupSchema = z.object({
  date: isoDateSchema.refine((date) => date >= '1900'),
  source: z.enum(['manual', 'linked', 'imported']),
  /** In each indicator's own unit, unrounded. */
  values: z
    .partialRecord(z.enum(indicatorCodes), z.number())
    .refine(
      (values) =>
        Object.keys(values).length > 0 &&
        entriesOf(values).every(([code, value]) => isPlausible(code, value)),
    ),
  /** The source did not say that the glucose was taken fasting. */
  fastingUnknown: z.boolean().optional(),
  importId: z.string().max(120).optional(),
});
export type Checkup = z.infer<typeof checkupSchema>;

/** A checkup as a provider or a file gives it. */
export type CheckupResult = Pick<Checkup, 'date' | 'values' | 'fastingUnknown'>;

export const entriesOf = (values: CheckupValues): [IndicatorCode, number][] =>
  indicatorCodes.flatMap((code): [IndicatorCode, number][] =>
    values[code] === undefined ? [] : [[code, values[code]]],
  );

export interface Observed {
  date: IsoDate;
  value: number;
  fastingUnknown: boolean;
}

/** Every value of an indicator, oldest first. */
export const historyOf = (checkups: readonly CheckupResult[], code: IndicatorCode): Observed[] =>
  checkups
    .flatMap(({ date, values: { [code]: value }, fastingUnknown }) =>
      value === undefined ? [] : [{ date, value, fastingUnknown: code === 'GLU' && fastingUnknown === true }],
    )
    .sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));

export interface Trend {
  firstYear: number;
  lastYear: number;
  /** Each year's latest value. A year without one is absent. */
  points: Observed[];
}

/** The axis ends at the latest checkup, whatever it measured. */
export function trendOf(checkups: readonly CheckupResult[], code: IndicatorCode): Trend {
  const years = checkups.map(({ date }) => yearOf(date));
  const lastYear = Math.max(...years);
  const firstYear = Math.max(Math.min(...years), lastYear - TREND_YEARS + 1);
  const byYear = new Map(historyOf(checkups, code).map((observed) => [yearOf(observed.date), observed]));
  return {
    firstYear,
    lastYear,
    points: [...byYear.values()].filter(({ date }) => yearOf(date) >= firstYear),
  };
}

/** Leaves out the values that the member already has for the same date, and checkups that then hold nothing. */
export function withoutKnown(
  incoming: readonly CheckupResult[],
  known: readonly CheckupResult[],
): CheckupResult[] {
  const keyOf = (date: IsoDate, [code, value]: [IndicatorCode, number]): string =>
    `${date}/${code}/${value.toFixed(2)}`;
  const have = new Set(
    known.flatMap(({ date, values }) => entriesOf(values).map((entry) => keyOf(date, entry))),
  );
  return incoming.flatMap((checkup) => {
    const fresh = entriesOf(checkup.values).filter((entry) => !have.has(keyOf(checkup.date, entry)));
    return fresh.length > 0 ? [{ ...checkup, values: Object.fromEntries(fresh) }] : [];
  });
}
