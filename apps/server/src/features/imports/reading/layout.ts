import { indicatorCodes } from '@campus/domain/checkups';
import { plainHeading, type Table } from '../../../platform/files/table.ts';
import { columnOf, isMeasure, type Column, type Role } from './columns.ts';
import { sources, spreadsheet, type Source } from './sources.ts';

export interface Layout {
  source: Source;
  headingLine: number;
  width: number;
  columns: Column[];
  holdsCheckups: boolean;
}

const AT_HOME_TOO: Role[] = ['SBP', 'DBP', 'BMI', 'WAIST', 'GLU'];
const LABORATORY = indicatorCodes.filter((code) => !AT_HOME_TOO.includes(code));

function holdsCheckups(columns: Column[]): boolean {
  const has = (...roles: (Role | undefined)[]): boolean => columns.some(({ role }) => roles.includes(role));
  if (
    has(...LABORATORY) ||
    !has('date') ||
    columns.some(({ role, heading }) => role === 'date' && /checkup|exam|검진/i.test(heading))
  )
    return true;
  return has('BMI', 'WAIST') && !has('WEIGHT', 'time');
}

const roleIn = ({ positions, headings }: Source, heading: string, index: number): Role | undefined =>
  positions
    ? (positions[index] ?? 'ignored')
    : headings?.find(([, pattern]) => pattern.test(plainHeading(heading)))?.[0];

/** Finds the row of headings, under any title, and what each column holds. */
export function layoutOf({ head }: Table): Layout | undefined {
  let above = '';
  for (const { cells, line } of head) {
    above += `${cells.map(plainHeading).join(',')}\n`;
    let source = sources.find(({ recognise }) => recognise.test(above)) ?? spreadsheet;
    const all = cells.map((cell, index) => columnOf(cell, index, roleIn(source, cell, index)));
    if (source.name === 'Omron' && holdsCheckups(all)) source = spreadsheet;
    const columns = all.filter(
      ({ role, heading }) =>
        heading && role !== 'ignored' && (!source.only || (role && source.only.includes(role))),
    );
    const isDated = columns.some(({ role }) => role === 'date' || role === 'year' || role === 'time');
    if (
      isDated &&
      columns.some(
        ({ role }) => isMeasure(role) || role === 'pressure' || role === 'medication' || role === 'food',
      )
    ) {
      // A lone "Time" column holds whole timestamps.
      const lone = columns.some(({ role }) => role === 'date' || role === 'year')
        ? undefined
        : columns.find(({ role }) => role === 'time');
      if (lone) lone.role = 'date';
      return {
        source,
        headingLine: line,
        width: cells.length,
        columns,
        holdsCheckups: source === spreadsheet && holdsCheckups(columns),
      };
    }
  }
  return undefined;
}
