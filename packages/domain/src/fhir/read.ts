import { bmiOf } from '../checkups/index.ts';
import {
  convert,
  unitNamed,
  UnreadableFile,
  type Findings,
  type Measure,
  type SkipReason,
} from '../imports/index.ts';
import { instantInZone, isoDateSchema, type Instant, type IsoDate } from '../time/index.ts';
import { GLUCOSE_FASTING_UNKNOWN, LOINC, loincCodes, ORIGIN_TAG } from './codes.ts';
import { holdsSeveralPeople } from './people.ts';
import { entriesIn, resourceSchema, type Part, type Resource } from './resources.ts';

const MEASURES = new Map(
  Object.entries(loincCodes).flatMap(([measure, codes]) =>
    codes.map((code) => [code, measure as Measure] as const),
  ),
);
export const AFTER_MEAL_TEXT = 'Glucose after a meal';

const effectiveOf = (resource?: Resource): string | undefined =>
  resource?.effectiveDateTime ??
  resource?.effectiveInstant ??
  resource?.effectivePeriod?.start ??
  resource?.effectivePeriod?.end;

function whenOf(
  written: string | undefined,
  timeZone: string,
): { date: IsoDate; instant: Instant } | undefined {
  const date = isoDateSchema.safeParse(written?.slice(0, 10)).data;
  if (!written || !date) return undefined;
  const [, clock, zone] =
    /^[T ]([\d:.]+) ?(Z|[+-]\d\d:?\d\d)?$/i.exec(written.slice(10).trimEnd() || 'T12:00') ?? [];
  const time = clock ? Date.parse(`${date}T${clock}${zone ?? 'Z'}`) : NaN;
  return Number.isNaN(time) ? undefined : { date, instant: zone ? time : instantInZone(time, timeZone) };
}

const loincOf = ({ code }: Part): string[] =>
  code?.coding?.flatMap((coding) => (coding.system === LOINC && coding.code ? [coding.code] : [])) ?? [];
const measureOf = (one: Part): Measure | undefined =>
  loincOf(one)
    .map((code) => MEASURES.get(code))
    .find(Boolean);
const isFastingUnknown = (one: Part): boolean =>
  loincOf(one).every((code) => MEASURES.get(code) !== 'GLU' || GLUCOSE_FASTING_UNKNOWN.includes(code));

/** By the quantity's own unit code: the LOINC code does not settle the unit. */
function valueOf(
  findings: Findings,
  measure: Measure,
  { valueQuantity: quantity }: Part,
): number | SkipReason {
  if (quantity?.value === undefined) return 'no_value';
  if (quantity.comparator) return 'not_exact';
  const unit = unitNamed(measure, quantity.code ?? quantity.unit ?? '');
  if (!unit) return 'unknown_unit';
  findings.units.add(unit);
  return convert(measure, quantity.value, unit);
}

type Values = Partial<Record<Measure, number>>;

function homeRecord(resource: Resource, { WEIGHT, SBP, DBP, GLU, MINUTES }: Values): object {
  if (SBP !== undefined || DBP !== undefined) return { type: 'bp', value1: SBP, value2: DBP };
  if (MINUTES !== undefined) return { type: 'activity', minutes: MINUTES };
  if (GLU === undefined) return { type: 'weight', value1: WEIGHT };
  return {
    type: 'glucose',
    value1: GLU,
    context:
      resource.code?.text === AFTER_MEAL_TEXT ? 'postMeal' : isFastingUnknown(resource) ? 'none' : 'fasting',
  };
}

/** Reads FHIR R4 documents, such as the pages of one search, into checkups. A clinic's weighing becomes a weight record. */
export function readFhir(documents: readonly unknown[], findings: Findings, timeZone: string): void {
  if (!documents.every((json) => resourceSchema.pick({ resourceType: true }).safeParse(json).success)) {
    throw new UnreadableFile('not_recognised', 'This JSON is not FHIR: it has no resourceType.');
  }
  const entries = documents.flatMap((json) => entriesIn(json, 0));
  if (holdsSeveralPeople(entries))
    throw new UnreadableFile('several_people', 'The bundle holds the records of more than one person.');
  findings.sources.add('FHIR');
  const reports = new Map(
    entries.flatMap(
      ({ resource }) => resource.result?.map(({ reference }) => [reference, resource] as const) ?? [],
    ),
  );
  const bodies = new Map<IsoDate, Values & { where?: string }>();
  const others = new Map<string, number>();

  entries.forEach(({ resource, fullUrl, parent }, index) => {
    const { resourceType, id = index + 1, code } = resource;
    if (resourceType !== 'Observation')
      return void others.set(resourceType, (others.get(resourceType) ?? 0) + 1);
    const where = `${code?.text ?? code?.coding?.[0]?.display ?? 'Result'} (Observation/${id})`;
    const isHome = resource.meta?.tag?.some(
      (tag) => tag.system === ORIGIN_TAG.system && tag.code === ORIGIN_TAG.home,
    );
    const parts = [resource, ...(resource.component ?? [])].filter(
      (one) => measureOf(one) && (isHome || measureOf(one) !== 'MINUTES'),
    );
    if (parts.length === 0) return findings.skip(where, 'not_kept');
    if (/cancelled|entered-in-error/i.test(resource.status ?? '')) return findings.skip(where, 'cancelled');
    const report = parent ?? (fullUrl ? reports.get(fullUrl) : undefined) ?? reports.get(`Observation/${id}`);
    const when = whenOf(
      effectiveOf(resource) ?? effectiveOf(report) ?? resource.issued ?? report?.issued,
      timeZone,
    );
    if (!when) return findings.skip(where, 'bad_date');

    const values: Values = {};
    for (const one of parts) {
      const measure = measureOf(one) as Measure;
      const value = valueOf(findings, measure, one);
      if (typeof value === 'string') findings.skip(one === resource ? where : `${where}, ${measure}`, value);
      else if (isHome || measure === 'WEIGHT' || measure === 'HEIGHT' || measure === 'MINUTES')
        values[measure] = value;
      else
        findings.addResult(where, {
          code: measure,
          value,
          ...when,
          fastingUnknown: measure === 'GLU' && isFastingUnknown(one),
        });
    }
    if (isHome || values.WEIGHT !== undefined)
      findings.addMeasurement(where, {
        ...homeRecord(resource, values),
        takenAt: when.instant,
        note: isHome ? resource.note?.[0]?.text : undefined,
      });
    if (!isHome)
      bodies.set(when.date, {
        ...bodies.get(when.date),
        ...values,
        ...(values.HEIGHT !== undefined && { where }),
      });
  });

  for (const [date, { WEIGHT, HEIGHT, where }] of bodies) {
    if (!HEIGHT || !where) continue;
    if (WEIGHT && !findings.hasResult(date, 'BMI'))
      findings.addResult(where, { code: 'BMI', value: bmiOf(WEIGHT, HEIGHT), date });
    else findings.skip(where, 'height_alone');
  }
  for (const [type, count] of others)
    findings.skip(`${type} × ${count}`, type === 'OperationOutcome' ? 'server_message' : 'not_kept', count);
}
