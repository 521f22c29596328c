import type { IndicatorCode } from '../checkups/index.ts';
import { GLUCOSE_MG_DL_PER_MMOL_L, KG_PER_LB } from '../records/index.ts';

export type Measure = IndicatorCode | 'WEIGHT' | 'HEIGHT' | 'MINUTES';
type Conversions = Record<string, number | ((value: number) => number)>;

const pressure: Conversions = { mmHg: 1, kPa: 7.50062 };
const length: Conversions = { cm: 1, m: 100, in: 2.54 };
const cholesterol: Conversions = { 'mg/dL': 1, 'mmol/L': 38.67 };
const enzyme: Conversions = { 'U/L': 1, 'ukat/L': 60 };

/** Each measure's units, with the way into ours, which comes first. */
const CONVERSIONS: Record<Measure, Conversions> = {
  SBP: pressure,
  DBP: pressure,
  BMI: { 'kg/m2': 1 },
  WAIST: length,
  HEIGHT: length,
  GLU: { 'mg/dL': 1, 'mmol/L': GLUCOSE_MG_DL_PER_MMOL_L },
  HBA1C: { '%': 1, 'mmol/mol': (value) => 0.09148 * value + 2.152 },
  TCHOL: cholesterol,
  HDL: cholesterol,
  LDL: cholesterol,
  TG: { 'mg/dL': 1, 'mmol/L': 88.57 },
  AST: enzyme,
  ALT: enzyme,
  GGT: enzyme,
  HGB: { 'g/dL': 1, 'g/L': 0.1 },
  CREAT: { 'mg/dL': 1, 'umol/L': (value) => value / 88.4 },
  EGFR: { 'mL/min/1.73m2': 1 },
  WEIGHT: { kg: 1, lb: KG_PER_LB, g: 0.001, st: 14 * KG_PER_LB },
  MINUTES: { min: 1, h: 60, s: 1 / 60, ms: 1 / 60_000 },
};

const SPELLINGS: Record<string, string> = {
  lbav: 'lb',
  lbs: 'lb',
  pound: 'lb',
  pounds: 'lb',
  파운드: 'lb',
  kgs: 'kg',
  kilograms: 'kg',
  킬로그램: 'kg',
  ini: 'in',
  inch: 'in',
  inches: 'in',
  'iu/l': 'u/l',
  percent: '%',
  'ml/min': 'ml/min/1.73m2',
  minutes: 'min',
  mins: 'min',
  분: 'min',
  hr: 'h',
  hours: 'h',
  시간: 'h',
  sec: 's',
  seconds: 's',
};

export const unitsOf = (measure: Measure): string[] => Object.keys(CONVERSIONS[measure]);

/** Our name for a unit as UCUM, Apple or a person writes it. Undefined if the measure has no such unit. */
export function unitNamed(measure: Measure, written: string): string | undefined {
  const plain = written
    .normalize('NFKC')
    .toLowerCase()
    .replace(/<.*>|[\s[\]{}_]/g, '')
    .replace('μ', 'u');
  return unitsOf(measure).find((unit) => unit.toLowerCase() === (SPELLINGS[plain] ?? plain));
}

export function convert(measure: Measure, value: number, unit: string): number {
  const conversion = CONVERSIONS[measure][unit] ?? NaN;
  return typeof conversion === 'number' ? value * conversion : conversion(value);
}
