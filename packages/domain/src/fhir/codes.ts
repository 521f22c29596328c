import type { Measure } from '../imports/index.ts';

export const LOINC = 'http://loinc.org';
export const PRESSURE_PANEL = '85354-9';
export const GLUCOSE_FASTING_UNKNOWN = ['2339-0', '2345-7', '15074-8', '14749-6'];

/** Marks, in our own export, what a member recorded at home as opposed to at a checkup. */
export const ORIGIN_TAG = {
  system: 'urn:campus-health:origin',
  home: 'home-record',
  checkup: 'checkup',
} as const;

/** The first code of each is the one that we write. */
export const loincCodes: Record<Measure, string[]> = {
  GLU: ['1558-6', '14771-0', ...GLUCOSE_FASTING_UNKNOWN],
  SBP: ['8480-6'],
  DBP: ['8462-4'],
  BMI: ['39156-5'],
  WAIST: ['8280-0', '56086-2', '56115-9'],
  WEIGHT: ['29463-7', '3141-9'],
  HEIGHT: ['8302-2'],
  MINUTES: ['55411-3'],
  TCHOL: ['2093-3', '35200-5', '14647-2'],
  HDL: ['2085-9', '14646-4', '18263-4'],
  LDL: ['2089-1', '18262-6', '13457-7', '22748-8', '39469-2'],
  TG: ['2571-8', '35217-9', '14927-8'],
  HBA1C: ['4548-4', '17856-6', '4549-2', '17855-8', '59261-8'],
  CREAT: ['2160-0', '38483-4', '14682-9'],
  EGFR: ['33914-3', '62238-1', '98979-8'],
  AST: ['1920-8'],
  ALT: ['1742-6'],
  GGT: ['2324-2'],
  HGB: ['718-7'],
};
