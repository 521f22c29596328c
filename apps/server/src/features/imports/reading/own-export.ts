import { RECORD_COLUMNS } from '@campus/contract/export';
import type { Findings } from '@campus/domain/imports';
import { parseDecimal } from '@campus/domain/text';
import { unguarded } from '../../../platform/files/csv.ts';
import type { Table } from '../../../platform/files/table.ts';
import { instantOf, parseMoment } from './dates.ts';

const isHeading = (cells: string[]): boolean =>
  RECORD_COLUMNS.every((name, index) => cells[index]?.trim().toLowerCase() === name.toLowerCase());

export const isOwnExport = ({ head }: Table): boolean => head.some(({ cells }) => isHeading(cells));

function fieldOf(name: (typeof RECORD_COLUMNS)[number], cell: string): unknown {
  if (name === 'value1' || name === 'value2' || name === 'minutes') return parseDecimal(cell);
  try {
    return name === 'foods' ? JSON.parse(cell) : unguarded(cell);
  } catch {
    return undefined;
  }
}

export function readOwnExport(table: Table, findings: Findings, timeZone: string): void {
  const headingLine = table.head.find(({ cells }) => isHeading(cells))?.line ?? 0;
  findings.sources.add('Campus Health');
  table.forEachRow((cells, line) => {
    if (line <= headingLine) return;
    const moment = /^\s*\d{4}/.test(cells[1] ?? '') && parseMoment(cells[1] ?? '', 'ymd', 0);
    if (!moment) return findings.skip(`row ${line}`, 'bad_date');
    const fields = RECORD_COLUMNS.flatMap((name, index) =>
      cells[index] ? [[name, fieldOf(name, cells[index])] as const] : [],
    );
    findings.addMeasurement(`row ${line}`, {
      ...Object.fromEntries(fields),
      takenAt: instantOf(moment, timeZone),
    });
  });
}
