import { isDeepStrictEqual } from 'node:util';
import { menuFields, type MenuChoices, type MenuField, type MenuPreview } from '@campus/contract/foods';
import { bundledFoods } from '@campus/domain/food-catalogue';
import { type Food } from '@campus/domain/foods';
import { UnreadableFile } from '@campus/domain/imports';
import type { Table } from '../../platform/files/table.ts';
import { guessChoices, matchColumns } from './menu-columns.ts';
import { foodIn, type Refusal } from './menu-row.ts';

const MAX_FOODS = 20_000;
const LISTED_ERRORS = 500;

export interface Menu {
  foods: Food[];
  preview: MenuPreview;
}

const TOTAL = /^((sub|grand) ?)?totals?:?$|^(합|소|총) ?계$/i;

const tidy = (cell = ''): string =>
  cell
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .normalize('NFC')
    .trim();
const median = (values: number[]): number | undefined => values.toSorted((a, b) => a - b)[values.length >> 1];

export function readMenu(tables: Table[], chosen: MenuChoices): Menu {
  const matched = (cells: string[]): number => matchColumns(cells).filter((index) => index >= 0).length;
  const candidates = tables.flatMap(({ head }) =>
    head.filter(({ cells }) => cells.filter(Boolean).length > 2),
  );
  const [heading] = candidates.toSorted((a, b) => matched(b.cells) - matched(a.cells));
  if (!heading)
    throw new UnreadableFile(
      'not_recognised',
      'The file has no row of headings. Choose a CSV or xlsx file with columns for name, portion, carbohydrate, sugar, protein and fat.',
    );
  const guess = guessChoices(heading.cells);
  const choices = {
    columns: chosen.columns ?? guess.columns,
    basis: chosen.basis ?? guess.basis,
    carbs: chosen.carbs ?? guess.carbs,
  };
  const columns = choices.columns.split(',').map(Number);
  const columnOf = (field: MenuField): number => columns[menuFields.indexOf(field)] ?? -1;
  const read = new Map<string, { food: Food; group: string; hasGi: boolean }>();
  const errors: MenuPreview['errors'] = [];

  const headingOf = (field: MenuField): string | undefined => heading.cells[columnOf(field)];
  const isHeading = (cells: string[]): boolean => isDeepStrictEqual(cells, heading.cells);
  let rows = 0;

  function readRow(cells: string[], row: number): void {
    const cell = (field: MenuField): string => tidy(cells[columnOf(field)]);
    const name = cell('name') || cell('nameKo');
    const isUnits = !name && !cells.some((one) => /\d/.test(one));
    if (isUnits || TOTAL.test(name) || isHeading(cells)) return;
    if (++rows > MAX_FOODS)
      throw new UnreadableFile('too_many', `A menu may hold ${MAX_FOODS} foods at most.`);
    const food: Food | Refusal = cells.slice(heading?.cells.length).some(Boolean)
      ? { problem: 'extra_cells' }
      : foodIn({ cell, heading: headingOf }, choices);
    const earlier = 'id' in food && read.get(food.id);
    if ('id' in food && !earlier)
      return void read.set(food.id, { food, group: cell('category'), hasGi: cell('gi') !== '' });
    // A week's menu lists the same dish on several days.
    if (earlier && isDeepStrictEqual(earlier.food, food)) return;
    const { problem, field }: Refusal = 'id' in food ? { problem: 'repeated' } : food;
    errors.push({ row, name, problem, heading: field && headingOf(field) });
  }

  for (const table of tables) {
    const start = table.head.find(({ cells }) => isHeading(cells));
    if (start) table.forEachRow((cells, row) => row > start.line && readRow(cells, row));
  }

  // A missing GI takes the middle one of its category in this file, or else in the bundled catalogue.
  const bundled = Map.groupBy(
    bundledFoods.filter(({ carbsG }) => carbsG > 0),
    ({ category }) => category,
  );
  for (const group of Map.groupBy(read.values(), ({ group, food }) => group || food.category).values()) {
    const middle =
      median(group.filter(({ hasGi }) => hasGi).map(({ food }) => food.gi)) ??
      median(bundled.get(group[0]?.food.category ?? 'main')?.map(({ gi }) => gi) ?? []) ??
      0;
    for (const { food, hasGi } of group) if (!hasGi) food.gi = middle;
  }
  const foods = [...read.values()].map(({ food }) => food);
  return {
    foods,
    preview: {
      headings: heading.cells,
      choices,
      accepted: foods.length,
      refused: errors.length,
      sample: foods.slice(0, 8),
      errors: errors.slice(0, LISTED_ERRORS),
    },
  };
}
