import type { Clock } from '@campus/domain/time';
import { readYearlyResults, type CheckupProvider } from './provider.ts';

/** Ten invented years, in which glucose and pressure creep upwards. Lipids are tested every few years. */
const EVERY_YEAR = {
  GLU: [86, 88, 87, 91, 90, 94, 95, 97, 99, 104],
  SBP: [112, 114, 111, 116, 118, 117, 121, 119, 124, 127],
  DBP: [70, 72, 71, 74, 73, 76, 74, 75, 77, 78],
  BMI: [21.6, 21.9, 22.1, 22.6, 22.4, 23.1, 23.5, 23.3, 23.9, 24.4],
  WAIST: [72, 73, 73, 75, 74, 77, 78, 78, 80, 79],
  AST: [19, 21, 20, 22, 24, 21, 23, 25, 22, 24],
  ALT: [15, 17, 16, 19, 22, 20, 24, 38, 29, 26],
  GGT: [14, 15, 17, 16, 19, 21, 20, 26, 24, 22],
  HGB: [13.1, 12.8, 13.3, 11.8, 12.6, 13, 13.2, 12.9, 13.4, 13.1],
  CREAT: [0.7, 0.72, 0.69, 0.74, 0.73, 0.75, 0.72, 0.76, 0.78, 0.75],
};
const SOME_YEARS: Record<number, object> = {
  1: { TCHOL: 172, HDL: 66, LDL: 90, TG: 82 },
  5: { TCHOL: 188, HDL: 63, LDL: 103, TG: 109 },
  9: { TCHOL: 206, HDL: 61, LDL: 118, TG: 134, HBA1C: 5.6 },
};

export const sampleProvider =
  (clock: Clock): CheckupProvider =>
  () => {
    const firstYear = new Date(clock.now()).getUTCFullYear() - EVERY_YEAR.GLU.length;
    const years = EVERY_YEAR.GLU.map((_, index) => ({
      date: `${firstYear + index}-10-${10 + index}`,
      values: {
        ...Object.fromEntries(Object.entries(EVERY_YEAR).map(([code, values]) => [code, values[index]])),
        ...SOME_YEARS[index],
      },
    }));
    return Promise.resolve(readYearlyResults(years, clock.now()));
  };
