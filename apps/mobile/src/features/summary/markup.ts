import { roundTicks, type Point } from '@campus/domain/charts';
import { palettes, type Colors } from '@campus/domain/look';
import { escapeHtml } from '@campus/domain/text';
import { WEB_FONT } from '@/ui';

export const section = (title: string, ...parts: string[]): string =>
  parts.some(Boolean) ? `<section><h2>${escapeHtml(title)}</h2>${parts.join('')}</section>` : '';

export const note = (text: string): string => `<p>${escapeHtml(text)}</p>`;

export function table(headings: string[], rows: string[][]): string {
  const line = (tag: string, cells: string[]): string =>
    `<tr>${cells.map((cell) => `<${tag}>${escapeHtml(cell)}</${tag}>`).join('')}</tr>`;
  return rows.length > 0
    ? `<table>${line('th', headings)}${rows.map((row) => line('td', row)).join('')}</table>`
    : '';
}

/** Lines differ by their dashes, so that the chart survives a black and white printer. */
export function lineChart(
  title: string,
  lines: { name: string; points: Point[] }[],
  [from, to]: [number, number],
  labelOf: (x: number) => string,
): string {
  const drawn = lines.filter(({ points }) => points.length > 0);
  const values = drawn.flatMap(({ points }) => points.map(({ y }) => y));
  if (values.length === 0) return '';
  const ticks = roundTicks(Math.min(...values), Math.max(...values));
  const [low = 0, high = 1] = [ticks[0], ticks.at(-1)];
  const across = (x: number): number => Math.round(40 + (550 * (x - from)) / (to - from));
  const down = (y: number): number => Math.round(130 - (100 * (y - low)) / (high - low));
  const text = (x: number, y: number, anchor: string, words: string): string =>
    `<text x="${x}" y="${y}" text-anchor="${anchor}">${escapeHtml(words)}</text>`;
  const marks = drawn.map(({ name, points }, index) => {
    const stroke = `fill="none" stroke="var(--${['action', 'glucose', 'muted'][index]})" stroke-width="1.5" stroke-dasharray="${['', '5 3', '1 3'][index]}"`;
    const dots =
      points.length > 100
        ? ''
        : points.map(({ x, y }) => `<circle cx="${across(x)}" cy="${down(y)}" r="1.5"/>`).join('');
    return `<path d="M${40 + 150 * index} 10h24" ${stroke}/>${text(70 + 150 * index, 14, 'start', name)}<polyline points="${points.map(({ x, y }) => `${across(x)},${down(y)}`).join(' ')}" ${stroke}/>${dots}`;
  });
  const grid = ticks.map(
    (tick) =>
      `<path d="M40 ${down(tick)}H590" stroke="var(--line)"/>${text(34, down(tick) + 4, 'end', String(tick))}`,
  );
  return `<svg viewBox="0 0 600 152" role="img" aria-label="${escapeHtml(title)}" font-size="11">${grid.join('')}${marks.join('')}${text(40, 148, 'start', labelOf(from))}${text(590, 148, 'end', labelOf(to))}</svg>`;
}

const variables = (colors: Colors): string =>
  `:root { ${Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ')} }`;

export const page = (
  title: string,
  language: string,
  body: string,
): string => `<!doctype html><html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>${escapeHtml(title)}</title><style>
@page { margin: 16mm; }
${variables(palettes.light)} @media screen and (prefers-color-scheme: dark) { ${variables(palettes.dark)} }
svg { fill: currentColor; }
body { margin: 0; padding: 16px; background: var(--card); color: var(--text); font: 0.8125rem/1.45 ${WEB_FONT}; font-variant-numeric: tabular-nums; word-break: keep-all; }
h1 { font-size: 1.375rem; margin: 0; } h2 { font-size: 0.9375rem; margin: 20px 0 6px; color: var(--action); } p { margin: 4px 0; color: var(--muted); }
section { break-inside: avoid; overflow-x: auto; } table { width: 100%; border-collapse: collapse; margin-bottom: 8px; }
th, td { padding: 3px 8px 3px 0; border-bottom: 1px solid var(--line); text-align: start; }
@media screen { th + th, td + td { white-space: nowrap; padding-left: 4px; } td:first-child { min-width: 8em; } }
</style></head><body><h1>${escapeHtml(title)}</h1>${body}</body></html>`;
