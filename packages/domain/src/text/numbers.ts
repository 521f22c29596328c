/** An exponent counts only with its sign, as spreadsheets write it (`7.04E+01`): `1e3` is a slip of the finger. */
const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]\d{1,2})?$/i;

/** A number as people type it: `72,5`, `72.5` and `７２.５` are the same; `72abc` is not a number. */
export function parseDecimal(typed: string): number | undefined {
  const text = typed.normalize('NFKC').trim();
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : undefined;
}

/** For amounts that run into thousands, as prices do: `2,500` is 2500, and `2,5` is still 2.5. */
export function parseAmount(typed: string): number | undefined {
  const text = typed.normalize('NFKC').trim();
  return parseDecimal(
    /^[+-]?[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/.test(text) ? text.replace(/[, ]/g, '') : text,
  );
}

/** Rounds half away from zero on the decimal digits, so 1.005 gives 1.01. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return (Math.sign(value) * Math.round(Number((Math.abs(value) * scale).toPrecision(15)))) / scale;
}
