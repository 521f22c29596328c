import { entriesOf, indicators, type CheckupResult } from '../checkups/index.ts';
import { unitsOf, type Measure } from '../imports/index.ts';
import type { Measurement } from '../records/index.ts';
import { GLUCOSE_FASTING_UNKNOWN, LOINC, loincCodes, ORIGIN_TAG, PRESSURE_PANEL } from './codes.ts';
import { AFTER_MEAL_TEXT } from './read.ts';

const UCUM: Record<string, string> = { mmHg: 'mm[Hg]', 'mL/min/1.73m2': 'mL/min/{1.73_m2}' };

const concept = (code: string | undefined, text: string): object => ({
  coding: [{ system: LOINC, code }],
  text,
});

function measured(measure: Measure, value: number, text: string, isFasting = true): object {
  const [unit = ''] = unitsOf(measure);
  return {
    code: concept((isFasting ? loincCodes[measure] : GLUCOSE_FASTING_UNKNOWN)[0], text),
    valueQuantity: { value, unit, system: 'http://unitsofmeasure.org', code: UCUM[unit] ?? unit },
  };
}

const observation = (origin: string, patientUrl: string, effectiveDateTime: string): object => ({
  resourceType: 'Observation',
  meta: { tag: [{ system: ORIGIN_TAG.system, code: origin }] },
  status: 'final',
  subject: { reference: patientUrl },
  effectiveDateTime,
});

export const checkupAsFhir = (
  { date, values, fastingUnknown }: CheckupResult,
  patientUrl: string,
): object[] =>
  entriesOf(values).map(([code, value]) => ({
    ...observation(ORIGIN_TAG.checkup, patientUrl, date),
    ...(code === 'GLU' && fastingUnknown
      ? measured(code, value, 'Glucose', false)
      : measured(code, value, indicators[code].name.en)),
  }));

function contentOf(record: Measurement): object {
  switch (record.type) {
    case 'weight':
      return measured('WEIGHT', record.value1, 'Weight');
    case 'bp':
      return {
        code: concept(PRESSURE_PANEL, 'Blood pressure'),
        component: [measured('SBP', record.value1, 'Systolic'), measured('DBP', record.value2, 'Diastolic')],
      };
    case 'glucose':
      return measured(
        'GLU',
        record.value1,
        { fasting: 'Fasting glucose', postMeal: AFTER_MEAL_TEXT, none: 'Glucose' }[record.context],
        record.context === 'fasting',
      );
    case 'activity':
      return measured('MINUTES', record.minutes, record.name ?? 'Activity');
    case 'diet':
      return {
        code: { text: 'Meal' },
        valueString: [
          record.meal,
          ...record.foods.map(({ food, portions }) => `${food.name} × ${portions}`),
        ].join(', '),
      };
    case 'medication':
      return {
        resourceType: 'MedicationStatement',
        status: record.status === 'taken' ? 'completed' : 'not-taken',
        medicationCodeableConcept: { text: record.name },
        ...(record.dose && { dosage: [{ text: record.dose }] }),
      };
  }
}

export const recordAsFhir = (record: Measurement, patientUrl: string): object => ({
  ...observation(ORIGIN_TAG.home, patientUrl, new Date(record.takenAt).toISOString()),
  ...contentOf(record),
  ...(record.note?.trim() && { note: [{ text: record.note }] }),
});
