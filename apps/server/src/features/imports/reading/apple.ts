import { convert, unitNamed, UnreadableFile, type Findings, type Measure } from '@campus/domain/imports';
import { SaxesParser } from 'saxes';
import type { Document } from '../../../platform/files/open.ts';

export const APPLE_HEALTH = 'Apple Health';

const MEASURES = new Map<string | undefined, Measure>([
  ['HKQuantityTypeIdentifierBodyMass', 'WEIGHT'],
  ['HKQuantityTypeIdentifierBloodGlucose', 'GLU'],
  ['HKQuantityTypeIdentifierBloodPressureSystolic', 'SBP'],
  ['HKQuantityTypeIdentifierBloodPressureDiastolic', 'DBP'],
]);
/** HealthKit's meal time: 1 is before a meal, which need not mean fasting, and 2 is after. */
const AFTER_MEAL = '2';
const MAX_DEPTH = 20;
const MAX_TAG_CHARACTERS = 2 ** 22;
const ROOT = '<HealthData';

type Attributes = Record<string, string | undefined>;

export const isAppleExport = (start: string): boolean => /<!DOCTYPE HealthData|<HealthData[\s>]/.test(start);

/** Streams Apple Health's XML. Its inline DTD can be invalid, so reading begins at the root element. */
export async function readApple(document: Document, findings: Findings): Promise<void> {
  const parser = new SaxesParser({ position: false, xmlns: false });
  /** By instant: a pressure's halves are separate records, and each appears again inside a Correlation. */
  const pressures = new Map<number, Partial<Record<Measure, number>>>();
  let glucose: { where: string; takenAt: number; value1: number; context: string } | undefined;
  let [depth, count, others, sinceTag] = [0, 0, 0, 0];

  function read(
    measure: Measure,
    { startDate = '' }: Attributes,
    amount = '',
    written = '',
    name?: string,
  ): void {
    const where = `entry ${count}`;
    const takenAt = Date.parse(startDate.replace(/^(\S+) (\S+) ([+-]\d\d):?(\d\d)$/, '$1T$2$3:$4'));
    const unit = unitNamed(measure, written);
    if (Number.isNaN(takenAt)) return findings.skip(where, 'bad_date');
    if (!unit) return findings.skip(where, 'unknown_unit');
    findings.units.add(unit);
    const value = convert(measure, Number(amount), unit);
    if (measure === 'WEIGHT') findings.addMeasurement(where, { type: 'weight', takenAt, value1: value });
    else if (measure === 'MINUTES')
      findings.addMeasurement(where, { type: 'activity', takenAt, minutes: Math.round(value), name });
    else if (measure === 'GLU') glucose = { where, takenAt, value1: value, context: 'none' };
    else pressures.set(takenAt, { ...pressures.get(takenAt), [measure]: value });
  }

  parser.on('opentag', ({ name, attributes }: { name: string; attributes: Attributes }) => {
    sinceTag = 0;
    if (++depth > MAX_DEPTH)
      throw new UnreadableFile('not_recognised', `The XML nests more than ${MAX_DEPTH} deep.`);
    if (name === 'Record') {
      count++;
      const measure = MEASURES.get(attributes.type);
      if (measure) read(measure, attributes, attributes.value, attributes.unit);
      else others++;
    } else if (name === 'Workout') {
      count++;
      // Copied, since a piece of the attribute would keep its whole chunk of the file in memory.
      const kind = Buffer.from(
        attributes.workoutActivityType
          ?.replace('HKWorkoutActivityType', '')
          .replace(/(?<=[a-z])(?=[A-Z])/g, ' ') ?? '',
      ).toString();
      read('MINUTES', attributes, attributes.duration, attributes.durationUnit, kind || undefined);
    } else if (glucose && attributes.key === 'HKBloodGlucoseMealTime' && attributes.value === AFTER_MEAL)
      glucose.context = 'postMeal';
  });
  parser.on('closetag', ({ name }) => {
    depth--;
    if (name !== 'Record' || !glucose) return;
    findings.addMeasurement(glucose.where, { type: 'glucose', ...glucose });
    glucose = undefined;
  });
  parser.on('error', ({ message }) => {
    // Apple repeats attributes on some versions of iOS; the values are still right.
    if (!/duplicate attribute|disallowed character/.test(message))
      throw new UnreadableFile(
        'cut_short',
        `The XML is cut short or damaged after entry ${count}: ${message}`,
      );
  });

  let prologue: string | undefined = '';
  for await (const chunk of (await document.open()).setEncoding('utf8') as AsyncIterable<string>) {
    if ((sinceTag += chunk.length) > MAX_TAG_CHARACTERS)
      throw new UnreadableFile('too_large', 'One XML element is larger than any that Apple Health writes.');
    if (prologue === undefined) parser.write(chunk);
    else if ((prologue += chunk).includes(ROOT)) {
      parser.write(prologue.slice(prologue.indexOf(ROOT)));
      prologue = undefined;
    }
  }
  parser.close();
  findings.sources.add(APPLE_HEALTH);
  for (const [takenAt, { SBP, DBP }] of pressures) {
    const where = `pressure at ${new Date(takenAt).toISOString()}`;
    if (SBP === undefined || DBP === undefined) findings.skip(where, 'half_pressure');
    else findings.addMeasurement(where, { type: 'bp', takenAt, value1: SBP, value2: DBP });
  }
  if (others > 0) findings.skip(`other records × ${others}`, 'not_kept', others);
}
