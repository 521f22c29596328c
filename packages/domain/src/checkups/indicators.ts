import type { Localized } from '../text/index.ts';

export const indicatorCodes = [
  'SBP',
  'DBP',
  'BMI',
  'WAIST',
  'GLU',
  'HBA1C',
  'TCHOL',
  'HDL',
  'LDL',
  'TG',
  'AST',
  'ALT',
  'GGT',
  'HGB',
  'CREAT',
  'EGFR',
] as const;
export type IndicatorCode = (typeof indicatorCodes)[number];

export interface Indicator {
  name: Localized;
  unit: string;
  decimals: number;
  /** What a living person can have. Anything else is a slip, or another unit. */
  min: number;
  max: number;
}

const indicator = (
  en: string,
  ko: string,
  unit: string,
  decimals: number,
  min: number,
  max: number,
): Indicator => ({ name: { en, ko }, unit, decimals, min, max });

export const indicators: Record<IndicatorCode, Indicator> = {
  SBP: indicator('Systolic pressure', '수축기 혈압', 'mmHg', 0, 50, 300),
  DBP: indicator('Diastolic pressure', '이완기 혈압', 'mmHg', 0, 20, 200),
  BMI: indicator('Body mass index', '체질량지수', 'kg/m²', 1, 8, 100),
  WAIST: indicator('Waist', '허리둘레', 'cm', 1, 40, 250),
  GLU: indicator('Fasting glucose', '공복 혈당', 'mg/dL', 0, 20, 1000),
  HBA1C: indicator('HbA1c', '당화혈색소', '%', 1, 2, 20),
  TCHOL: indicator('Total cholesterol', '총콜레스테롤', 'mg/dL', 0, 40, 1000),
  HDL: indicator('HDL cholesterol', 'HDL 콜레스테롤', 'mg/dL', 0, 5, 250),
  LDL: indicator('LDL cholesterol', 'LDL 콜레스테롤', 'mg/dL', 0, 10, 800),
  TG: indicator('Triglycerides', '중성지방', 'mg/dL', 0, 15, 10_000),
  AST: indicator('AST (liver)', 'AST(간)', 'U/L', 0, 1, 10_000),
  ALT: indicator('ALT (liver)', 'ALT(간)', 'U/L', 0, 1, 10_000),
  GGT: indicator('GGT (liver)', '감마지티피(간)', 'U/L', 0, 1, 10_000),
  HGB: indicator('Haemoglobin', '혈색소', 'g/dL', 1, 2, 25),
  CREAT: indicator('Creatinine', '크레아티닌', 'mg/dL', 2, 0.1, 25),
  EGFR: indicator('eGFR (kidneys)', '사구체여과율(신장)', 'mL/min/1.73 m²', 0, 1, 250),
};

export const isPlausible = (code: IndicatorCode, value: number): boolean =>
  value >= indicators[code].min && value <= indicators[code].max;

export const shownIndicators = (hideWeight: boolean): IndicatorCode[] =>
  indicatorCodes.filter((code) => !hideWeight || (code !== 'BMI' && code !== 'WAIST'));
