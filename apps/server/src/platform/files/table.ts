import { UnreadableFile } from '@campus/domain/imports';
import { parse } from 'csv-parse/sync';

export type RowVisitor = (cells: string[], line: number) => void;

/** A sheet or a CSV file. It can be walked more than once, and leaves out empty rows. */
export interface Table {
  /** The first rows, among which the headings are. */
  head: { cells: string[]; line: number }[];
  forEachRow(visit: RowVisitor): void;
}

const HEAD_ROWS = 30;
const MAX_ROW_BYTES = 256 * 1024;

/** Commas also stand in numbers and dates, so a tab or semicolon on most lines outranks them. */
function delimiterOf(text: string): string {
  const lines = text
    .slice(0, 2 ** 16)
    .replace(/"[^"]*"/g, '')
    .split(/[\r\n]+/)
    .slice(0, HEAD_ROWS)
    .filter((line) => /[,;\t|]/.test(line));
  return (
    ['\t', ';', '|'].find(
      (delimiter) => 2 * lines.filter((line) => line.includes(delimiter)).length > lines.length,
    ) ?? ','
  );
}

const isFilled = (cells: string[]): boolean => cells.some((cell) => cell.trim() !== '');

function tableOf(walk: (visit: RowVisitor, rows?: number) => void): Table {
  const head: Table['head'] = [];
  walk((cells, line) => isFilled(cells) && head.push({ cells, line }), HEAD_ROWS);
  return { head, forEachRow: (visit) => walk((cells, line) => isFilled(cells) && visit(cells, line)) };
}

export function csvTable(text: string): Table {
  const options = {
    delimiter: delimiterOf(text),
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: false,
    max_record_size: MAX_ROW_BYTES,
  };
  const bytes = Buffer.from(text);
  return tableOf((visit, rows) => {
    let line = 0;
    try {
      parse(bytes, {
        ...options,
        to: rows,
        on_record: (cells: string[]) => (visit(cells, ++line), rows ? cells : null),
      });
    } catch (error) {
      if (!String((error as { code?: string }).code).startsWith('CSV_')) throw error;
      throw new UnreadableFile(
        'cut_short',
        `Row ${line + 1} is cut short, too long, or has a quote that never closes.`,
      );
    }
  });
}

/** A workbook's dates are wall times. A time of day alone lies in 1899. */
function cellText(cell: unknown): string {
  if (!(cell instanceof Date)) return cell === null ? '' : String(cell as string | number);
  const [date = '', time = ''] = new Date(Math.round(cell.getTime() / 1000) * 1000)
    .toISOString()
    .split(/[T.]/);
  return date < '1900' ? time : time === '00:00:00' ? date : `${date} ${time}`;
}

export async function workbookTables(path: string): Promise<Table[]> {
  const { default: readWorkbook } = await import('read-excel-file/node');
  const sheets = await readWorkbook(path, { trim: false }).catch(() => {
    throw new UnreadableFile('cut_short', 'The workbook is damaged or cut short.');
  });
  return sheets.map(({ data }) =>
    tableOf((visit, rows) =>
      data.slice(0, rows).forEach((cells, index) => visit(cells.map(cellText), index + 1)),
    ),
  );
}

/** A heading without case, spacing or punctuation, and without what it holds in brackets. */
export const plainHeading = (heading: string): string =>
  heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[([].*[)\]]/, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
