import { hash } from 'node:crypto';
import {
  menuFields,
  type MenuChoices,
  type MenuField,
  type MenuPreview,
  type MenuProblem,
} from '@campus/contract/foods';
import { bundledFoods } from '@campus/domain/food-catalogue';
import { foodSchema, nutrients, perPortion, type Food, type Nutrients } from '@campus/domain/foods';
import { UnreadableFile } from '@campus/domain/imports';
import { parseDecimal } from '@campus/domain/text';
import type { Table } from '../../platform/files/table.ts';
import { categoryOf, guessChoices, matchColumns } from './menu-columns.ts';

const MAX_FOODS = 20_000;
const LISTED_ERRORS = 500;

export interface Menu {
  foods: Food[];
  preview: MenuPreview;
}

type Refusal = { problem: MenuProblem; field?: MenuField };

const gramsIn = (cell: string): number | undefined => parseDecimal(cell.replace(/\s*(g|ml)$/i, ''));
const median = (values: number[]): number | undefined => values.toSorted((a, b) => a - b)[values.length >> 1];

function foodIn(
  cell: (field: MenuField) => string,
  has: (field: MenuField) => boolean,
  choices: Required<MenuChoices>,
): Food | Refusal {
  const name = cell('name') || cell('nameKo');
  if (!name) return { problem: 'no_name' };
  const portionG = cell('portionG') ? gramsIn(cell('portionG')) : choices.basis === '100g' ? 100 : undefined;
  if (!portionG) return { problem: 'no_portion', field: 'portionG' };
  const amounts = {} as Nutrients;
  for (const field of nutrients) {
    // A blank is unknown, not zero. Only fibre may be left out altogether, as most menus do.
    const amount = field === 'fiberG' && !has(field) ? 0 : gramsIn(cell(field));
    if (amount === undefined)
      return { problem: /^-?$/.test(cell(field)) ? 'missing' : 'not_a_number', field };
    amounts[field] = amount;
  }
  if (choices.carbs === 'withFibre') amounts.carbsG -= amounts.fiberG;
  if (amounts.carbsG < 0) return { problem: 'fibre_over_carbs' };
  const gi = cell('gi') ? parseDecimal(cell('gi')) : 0;
  if (gi === undefined) return { problem: 'not_a_number', field: 'gi' };
  const food = foodSchema.safeParse({
    id: `menu:${hash('sha256', `${cell('code')}/${name.toLowerCase()}`, 'base64url').slice(0, 16)}`,
    name: name.replaceAll('_', ' '),
    nameKo: cell('nameKo').replaceAll('_', ' ') || undefined,
    category: categoryOf(cell('category')),
    aliases: [],
    portion: { en: cell('portion'), ko: '' },
    portionG,
    ...perPortion(amounts, choices.basis === '100g' ? portionG / (gramsIn(cell('per')) || 100) : 1),
    gi: Math.round(gi),
    giEstimate: !cell('gi') || /^estimate/i.test(cell('giBasis')) ? 'its food group' : undefined,
    source: `Menu ${cell('code')}`.trim(),
  });
  return food.data ?? { problem: 'impossible' };
}

export function readMenu(tables: Table[], chosen: MenuChoices): Menu {
  const matched = (cells: string[]): number => matchColumns(cells).filter((index) => index >= 0).length;
  const candidates = tables.flatMap((table) =>
    table.head.filter(({ cells }) => cells.filter(Boolean).length > 2).map((row) => ({ table, ...row })),
  );
  const [heading] = candidates.toSorted((a, b) => matched(b.cells) - matched(a.cells));
  if (!heading) throw new UnreadableFile('not_recognised', 'The file has no row of headings.');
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

  heading.table.forEachRow((cells, row) => {
    if (row <= heading.line) return;
    if (read.size + errors.length >= MAX_FOODS)
      throw new UnreadableFile('too_many', `A menu may hold ${MAX_FOODS} foods at most.`);
    const cell = (field: MenuField): string =>
      cells[columnOf(field)]?.replaceAll('\0', '').normalize('NFC').trim() ?? '';
    const food: Food | Refusal = cells.slice(heading.cells.length).some(Boolean)
      ? { problem: 'extra_cells' }
      : foodIn(cell, (field) => columnOf(field) >= 0, choices);
    if ('id' in food && !read.has(food.id))
      return void read.set(food.id, { food, group: cell('category'), hasGi: cell('gi') !== '' });
    const { problem, field }: Refusal = 'id' in food ? { problem: 'repeated' } : food;
    errors.push({
      row,
      name: cell('name') || cell('nameKo'),
      problem,
      heading: field && heading.cells[columnOf(field)],
    });
  });

  // A missing GI takes the middle one of its category in this file, or else in the bundled catalogue.
  const bundled = Map.groupBy(
    bundledFoods.filter(({ carbsG }) => carbsG > 0),
    ({ category }) => category,
  );
  for (const group of Map.groupBy(read.values(), (entry) => entry.group).values()) {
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
