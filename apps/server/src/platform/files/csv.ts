import { stringify } from 'csv-stringify/sync';

/** Tells Excel that the file is UTF-8, so that Korean opens right. */
export const CSV_START = '\uFEFF';

const FORMULA_START = /^['\s]*[=+\-@＝＋－＠]/;

/** Text that a spreadsheet would run gets a leading apostrophe, which `unguarded` takes off again. */
export const csvLines = (rows: unknown[][]): string =>
  stringify(rows, {
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    cast: { string: (text) => (FORMULA_START.test(text) ? `'${text}` : text), boolean: String },
  });

export const unguarded = (text: string): string =>
  text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
