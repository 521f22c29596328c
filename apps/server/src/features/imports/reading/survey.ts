import type { ImportAnswers } from '@campus/contract/imports';
import { indicators } from '@campus/domain/checkups';
import { convert, unitNamed, unitsOf, UnreadableFile, type Measure } from '@campus/domain/imports';
import { measurementLimits } from '@campus/domain/records';
import { parseDecimal } from '@campus/domain/text';
import { isMeasure, type Column } from './columns.ts';
import { dateOrders, parseMoment, type DateOrder } from './dates.ts';
import type { Layout } from './layout.ts';

export interface Amount {
  value: number;
  unit?: string;
}

/** A number, with its unit if the cell has one: `70,4`, `70.4 kg`. */
export function amountIn(measure: Measure, cell: string): Amount | undefined {
  const [, digits = '', suffix = ''] =
    /^'?([\d.,+-]*(?:e[+-]\d+)?)\s*(.*)$/is.exec(cell.normalize('NFKC').trim()) ?? [];
  const value = parseDecimal(digits);
  const unit = suffix ? unitNamed(measure, suffix) : undefined;
  return value === undefined || (suffix && !unit) ? undefined : { value, unit };
}

const LIMITS: Record<Measure, { min: number; max: number }> = {
  ...indicators,
  GLU: measurementLimits.glucose,
  WEIGHT: measurementLimits.weight,
  HEIGHT: { min: 50, max: 250 },
  MINUTES: measurementLimits.minutes,
};
const STARTS_WITH_YEAR = /^\s*\d{4}/;

/** A first pass over a table, to settle what no single row can: the order of its dates and the units it does not name. */
export class Survey {
  private readonly layout: Layout;
  private readonly answers: ImportAnswers;
  private readonly thisYear: number;
  private orders = dateOrders;
  /** For two orders, a date that they read differently. */
  private readonly disputes = new Map<string, string>();
  private readonly unitless = new Map<Column, number[]>();

  constructor(layout: Layout, answers: ImportAnswers, thisYear: number) {
    this.layout = layout;
    this.answers = answers;
    this.thisYear = thisYear;
  }

  see(cells: string[], when: string, rowUnit: string): void {
    if (!STARTS_WITH_YEAR.test(when)) {
      const dates = new Map(
        dateOrders.map((order) => [order, parseMoment(when, order, this.thisYear)?.date]),
      );
      if ([...dates.values()].some(Boolean)) this.orders = this.orders.filter((order) => dates.get(order));
      for (const [one, date] of dates) {
        for (const [other, otherDate] of dates)
          if (date !== otherDate && !this.disputes.has(one + other)) this.disputes.set(one + other, when);
      }
    }
    for (const column of this.layout.columns) {
      if (!isMeasure(column.role) || column.unit) continue;
      const amount = amountIn(column.role, cells[column.index] ?? '');
      if (!amount?.value || amount.unit || unitNamed(column.role, rowUnit)) continue;
      if (!this.unitless.get(column)?.push(amount.value)) this.unitless.set(column, [amount.value]);
    }
  }

  dateOrder(): DateOrder {
    const options = this.orders.length > 0 ? this.orders : dateOrders;
    const [first = 'ymd', ...others] = options;
    const example = others.map((other) => this.disputes.get(first + other)).find(Boolean);
    if (example === undefined) return first;
    if (this.answers.dateOrder) return this.answers.dateOrder;
    throw new UnreadableFile(
      'question',
      `The date "${example}" is ambiguous: the order of day and month cannot be decided from this file.`,
      { about: 'dateOrder', options, example },
    );
  }

  /** The one unit in which the column's middle value is possible; a few slips do not decide it. */
  unitOf(column: Column, measure: Measure): string {
    const [ours = ''] = unitsOf(measure);
    const stated = column.unit ?? this.layout.source.units?.[measure];
    const values = this.unitless.get(column)?.sort((a, b) => a - b);
    const middle = values?.[values.length >> 1];
    if (stated || middle === undefined || measure === 'MINUTES') return stated ?? ours;
    // Korean and Japanese headings mean kilograms.
    if (measure === 'WEIGHT' && /체중|몸무게|体重/.test(column.heading)) return ours;
    const { min, max } = LIMITS[measure];
    const options = unitsOf(measure)
      .slice(0, measure === 'WEIGHT' ? 2 : undefined)
      .filter((unit) => convert(measure, middle, unit) >= min && convert(measure, middle, unit) <= max);
    const about = measure === 'WEIGHT' ? 'weightUnit' : measure === 'GLU' ? 'glucoseUnit' : undefined;
    if (options.length < 2 || !about) return options[0] ?? ours;
    if (this.answers[about]) return this.answers[about];
    throw new UnreadableFile(
      'question',
      `The column "${column.heading}" names no unit, and ${middle} could be ${options.join(' or ')}.`,
      { about, options, example: String(middle) },
    );
  }
}
