import { roundTo } from '../text/index.ts';
import { historyOf, type CheckupResult, type Observed } from './checkup.ts';
import { indicatorCodes, indicators, type IndicatorCode } from './indicators.ts';
import { flagOf, shownRange, shownValue, type Flag, type Lens } from './ranges.ts';

/** Glucose that may not have been taken fasting supports no conclusion. */
const certainHistory = (checkups: readonly CheckupResult[], code: IndicatorCode): Observed[] =>
  historyOf(checkups, code).filter(({ fastingUnknown }) => !fastingUnknown);

export interface FlaggedIndicator {
  code: IndicatorCode;
  direction: Flag['direction'];
}

/** The indicators whose latest value is out of range, those for a clinician first. */
export const flaggedIndicators = (checkups: readonly CheckupResult[], lens: Lens): FlaggedIndicator[] =>
  indicatorCodes
    .flatMap((code) => {
      const latest = certainHistory(checkups, code).at(-1);
      const flag = latest && flagOf(lens, code, latest.value);
      return flag ? [{ code, ...flag }] : [];
    })
    .sort((a, b) => Number(b.seeClinician) - Number(a.seeClinician))
    .map(({ code, direction }) => ({ code, direction }));

export interface Drift {
  code: IndicatorCode;
  rising: boolean;
  checkups: number;
}

const DRIFT_CHECKUPS = 3;

/** Indicators still in range that have moved towards their nearer limit at each of the last three or more checkups. */
export const driftsOf = (checkups: readonly CheckupResult[], lens: Lens): Drift[] =>
  indicatorCodes.flatMap((code) => {
    const history = certainHistory(checkups, code).reverse();
    const values = history.map(({ value }) => shownValue(lens, code, value));
    const [latest, before] = values;
    if (latest === undefined || before === undefined || flagOf(lens, code, history[0]?.value ?? 0)) return [];
    const step = Math.sign(latest - before);
    const { low = -Infinity, high = Infinity } = shownRange(lens, code);
    const nearerLimit = Math.sign(latest - low - (high - latest));
    const count =
      1 + values.findIndex((value, index) => Math.sign(value - (values[index + 1] ?? NaN)) !== step);
    return step !== 0 && step === nearerLimit && count >= DRIFT_CHECKUPS
      ? [{ code, rising: step > 0, checkups: count }]
      : [];
  });

export interface MetabolicSigns {
  met: number;
  verdict: 'met' | 'notMet' | 'unknown';
}

/** The harmonised criteria of 2009: any three of five signs. A missing value could go either way. */
export function metabolicSigns({ values, fastingUnknown }: CheckupResult, sex: Lens['sex']): MetabolicSigns {
  const from = (code: IndicatorCode, limit: number): boolean | undefined =>
    values[code] === undefined ? undefined : roundTo(values[code], indicators[code].decimals) >= limit;
  const bySex = (male: boolean | undefined, female: boolean | undefined): boolean | undefined =>
    sex === 'unspecified' ? (male === female ? male : undefined) : sex === 'male' ? male : female;
  const hdlEnough = bySex(from('HDL', 40), from('HDL', 50));
  const pressures = [from('SBP', 130), from('DBP', 85)];
  const signs = [
    bySex(from('WAIST', 90), from('WAIST', 85)),
    from('TG', 150),
    hdlEnough === undefined ? undefined : !hdlEnough,
    pressures.includes(true) || (pressures.includes(undefined) ? undefined : false),
    fastingUnknown ? undefined : from('GLU', 100),
  ];
  const met = signs.filter(Boolean).length;
  return {
    met,
    verdict: met >= 3 ? 'met' : signs.filter((sign) => sign !== false).length < 3 ? 'notMet' : 'unknown',
  };
}

/** CKD-EPI 2021, which is defined for women and men of 18 and over. */
export function estimatedGfr(creatinine: number, age: number, sex: Lens['sex']): number | undefined {
  if (age < 18 || sex === 'unspecified') return undefined;
  const [k, a, factor] = sex === 'female' ? [0.7, -0.241, 1.012] : [0.9, -0.302, 1];
  return (
    142 * Math.min(creatinine / k, 1) ** a * Math.max(creatinine / k, 1) ** -1.2 * 0.9938 ** age * factor
  );
}

export const bmiOf = (weightKg: number, heightCm: number): number => weightKg / (heightCm / 100) ** 2;
