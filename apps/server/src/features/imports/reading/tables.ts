import type { ImportAnswers } from '@campus/contract/imports';
import { bmiOf } from '@campus/domain/checkups';
import { convert, unitNamed, type Findings, type Measure } from '@campus/domain/imports';
import { NOTE_MAX_LENGTH, usualMeal, type GlucoseContext } from '@campus/domain/records';
import { parseDecimal } from '@campus/domain/text';
import { isTimeZone } from '@campus/domain/time';
import type { RowVisitor, Table } from '../../../platform/files/table.ts';
import { isMeasure, type Role } from './columns.ts';
import { instantOf, offsetOf, parseMoment } from './dates.ts';
import type { Layout } from './layout.ts';
import { spreadsheet } from './sources.ts';
import { amountIn, Survey } from './survey.ts';

export interface ReadOptions extends ImportAnswers {
  timeZone: string;
}

interface Value {
  measure: Measure;
  value: number;
  heading: string;
}

const BLANK = /^(|-+|–|—|n\/?a|null|none|없음)$/i;

function contextIn(written: string): GlucoseContext | undefined {
  const text = written.normalize('NFKC');
  if (/non.?fasting|not |^no$|비공복/i.test(text)) return 'none';
  if (/fasting|^yes$|공복|^(glu|fbs|fbg|fpg)\b/i.test(text)) return 'fasting';
  return /after|post|식후/i.test(text) ? 'postMeal' : undefined;
}

/** One reader for every table: the layout says what each column holds. */
export function readTable(
  table: Table,
  layout: Layout,
  findings: Findings,
  options: ReadOptions,
  fileName: string,
): void {
  const { source, columns, headingLine, holdsCheckups } = layout;
  const thisYear = new Date(findings.now).getUTCFullYear();
  const positions = new Map(columns.toReversed().map(({ role, index }) => [role, index]));
  const cellOf = (cells: string[], role: Role): string => cells[positions.get(role) ?? -1]?.trim() ?? '';
  // A checkup that is known only by its year is filed under 1 January.
  const whenOf = (cells: string[]): string =>
    positions.has('date')
      ? `${cellOf(cells, 'date')} ${cellOf(cells, 'time')}`.trim()
      : `${cellOf(cells, 'year').replace(/\s*년$/, '')}-01-01`;
  const placeOf = (line: number): string => `${fileName && `${fileName}, `}row ${line}`;
  const isReading = (cells: string[]): boolean =>
    !positions.has('kind') || (source.keep?.test(cellOf(cells, 'kind').normalize('NFKC')) ?? true);
  const eachRow = (visit: RowVisitor): void =>
    table.forEachRow((cells, line) => line > headingLine && visit(cells, line));

  const survey = new Survey(layout, options, thisYear);
  eachRow((cells) => isReading(cells) && survey.see(cells, whenOf(cells), cellOf(cells, 'unit')));
  const order = survey.dateOrder();
  const measured = columns.flatMap((column) =>
    isMeasure(column.role)
      ? [{ ...column, measure: column.role, unit: survey.unitOf(column, column.role) }]
      : [],
  );
  findings.sources.add(source.name);
  for (const { role, heading } of source === spreadsheet ? columns : []) {
    if (!role) findings.skip(`column "${heading}"`, 'unread_column');
    else if (!holdsCheckups && ['BMI', 'WAIST', 'HEIGHT'].includes(role))
      findings.skip(`column "${heading}"`, 'not_kept');
  }

  function valuesIn(cells: string[], where: string): Value[] {
    const values: Value[] = [];
    const pressures = [cellOf(cells, 'pressure'), cellOf(cells, 'SBP')].map((cell) =>
      /^([\d.,]+)\s*\/\s*([\d.,]+)\s*(mmhg)?$/i.exec(cell.normalize('NFKC')),
    );
    const [, upper, lower] = pressures.find(Boolean) ?? [];
    if (upper && lower)
      values.push(
        { measure: 'SBP', value: parseDecimal(upper) ?? NaN, heading: '' },
        { measure: 'DBP', value: parseDecimal(lower) ?? NaN, heading: '' },
      );
    else if (!BLANK.test(cellOf(cells, 'pressure'))) findings.skip(where, 'half_pressure');
    for (const { measure, index, heading, unit: columnUnit } of measured) {
      const cell = cells[index]?.trim() ?? '';
      if (BLANK.test(cell) || (measure === 'SBP' && pressures[1])) continue;
      const amount = amountIn(measure, cell);
      if (!amount) findings.skip(`${where}, ${heading}`, 'not_exact');
      if (!amount || (amount.value === 0 && (source.zeroIsBlank || measure === 'MINUTES'))) continue;
      const unit =
        amount.unit ??
        (positions.has('unit') ? unitNamed(measure, cellOf(cells, 'unit')) : undefined) ??
        columnUnit;
      findings.units.add(unit);
      values.push({ measure, value: convert(measure, amount.value, unit), heading });
    }
    return values;
  }

  eachRow((cells, line) => {
    const where = placeOf(line);
    if (!isReading(cells)) return findings.skip(where, 'not_kept');
    // As when a decimal comma was not quoted: every later cell would be under the wrong heading.
    if (cells.slice(layout.width).some((cell) => cell.trim())) return findings.skip(where, 'extra_cells');
    const moment = parseMoment(whenOf(cells), order, thisYear);
    // Words in place of a time would otherwise pass as a bare date, and be filed under noon.
    if (!moment || /^\D*\p{L}\D*$/u.test(cellOf(cells, 'time'))) return findings.skip(where, 'bad_date');
    const zone = cellOf(cells, 'zone');
    moment.offset ??= source.timesAreUtc ? 0 : offsetOf(zone);
    const takenAt = instantOf(moment, zone.includes('/') && isTimeZone(zone) ? zone : options.timeZone);
    const values = valuesIn(cells, where);
    const valueOf = (wanted: Measure): number | undefined =>
      values.find(({ measure }) => measure === wanted)?.value;
    const note = cellOf(cells, 'note').slice(0, NOTE_MAX_LENGTH) || undefined;
    const add = (record: object): void => findings.addMeasurement(where, { takenAt, note, ...record });

    for (const { measure, value, heading } of values) {
      const context =
        measure === 'GLU' ? (contextIn(cellOf(cells, 'context')) ?? contextIn(heading) ?? 'none') : undefined;
      if (measure === 'WEIGHT') add({ type: 'weight', value1: value });
      else if (measure === 'MINUTES')
        add({ type: 'activity', minutes: Math.round(value), name: cellOf(cells, 'activity') || undefined });
      else if (measure === 'GLU' && !holdsCheckups) add({ type: 'glucose', value1: value, context });
      else if (measure !== 'HEIGHT' && holdsCheckups)
        findings.addResult(`${where}, ${measure}`, {
          code: measure,
          value,
          date: moment.date,
          instant: takenAt,
          fastingUnknown: context && context !== 'fasting',
        });
    }
    const [value1, value2, weight, height] = [
      valueOf('SBP'),
      valueOf('DBP'),
      valueOf('WEIGHT'),
      valueOf('HEIGHT'),
    ];
    if (holdsCheckups) {
      if (weight && height && !valueOf('BMI'))
        findings.addResult(where, { code: 'BMI', value: bmiOf(weight, height), date: moment.date });
      return;
    }
    if (value1 !== undefined && value2 !== undefined) add({ type: 'bp', value1, value2 });
    else if ((value1 ?? value2) !== undefined) findings.skip(where, 'half_pressure');
    const [name, food] = [cellOf(cells, 'medication'), cellOf(cells, 'food')];
    if (!BLANK.test(name))
      add({ type: 'medication', name, dose: cellOf(cells, 'dose') || undefined, status: 'taken' });
    if (!BLANK.test(food))
      add({
        type: 'diet',
        meal: usualMeal(new Date(moment.wall).toISOString().slice(11, 16)),
        foods: [],
        note: [food, note].filter(Boolean).join('\n'),
      });
  });
}
