import { hash } from 'node:crypto';
import type { MenuChoices, MenuField, MenuProblem } from '@campus/contract/foods';
import {
  categoryOfKind,
  foodSchema,
  nutrients,
  perPortion,
  type Food,
  type Nutrients,
} from '@campus/domain/foods';
import { parseAmount, parseDecimal, roundTo } from '@campus/domain/text';
import { guessKind } from './kinds.ts';
import { categoryOf } from './menu-columns.ts';

export type Refusal = { problem: MenuProblem; field?: MenuField };

export interface MenuRow {
  cell: (field: MenuField) => string;
  /** Undefined for a field that the file lacks. */
  heading: (field: MenuField) => string | undefined;
}

const GRAMS: Record<string, number> = { g: 1, ml: 1, mg: 0.001, kg: 1000, l: 1000, oz: 28.3495 };
const UNIT = /\s*(m?[gl]|kg|oz)$/i;
const UNIT_IN_HEADING = /[([]\s*(m?[gl]|kg|oz)\s*[)\]]/i;

function gramsIn({ cell, heading }: MenuRow, field: MenuField): number | undefined {
  const written = cell(field).normalize('NFKC');
  const text = written.replace(UNIT, '');
  const unit = (UNIT.exec(written) ?? UNIT_IN_HEADING.exec(heading(field) ?? ''))?.[1] ?? 'g';
  const factor = GRAMS[unit.toLowerCase()] ?? 1;
  // Only a portion's grams or a figure in mg reach a thousand. Beside decimal commas, a point marks thousands too.
  const mayBeThousands = factor < 1 || (factor === 1 && field === 'portionG');
  const hasDecimalPoints = nutrients.some((name) => cell(name).includes('.'));
  const amount = mayBeThousands
    ? parseAmount(hasDecimalPoints ? text : text.replace(/^([1-9])\.(?=\d{3}$)/, '$1'))
    : parseDecimal(text);
  return amount && roundTo(amount * factor, 6);
}

export function foodIn(row: MenuRow, choices: Required<MenuChoices>): Food | Refusal {
  const { cell } = row;
  const name = cell('name') || cell('nameKo');
  if (!name) return { problem: 'no_name' };
  const portionG = cell('portionG') ? gramsIn(row, 'portionG') : choices.basis === '100g' ? 100 : 0;
  if (!portionG) return { problem: portionG === 0 ? 'no_portion' : 'not_a_number', field: 'portionG' };
  const amounts = {} as Nutrients;
  for (const field of nutrients) {
    // A blank is unknown, not zero. Only fibre may be left out altogether, as most menus do.
    const amount = field === 'fiberG' && row.heading(field) === undefined ? 0 : gramsIn(row, field);
    if (amount === undefined)
      return { problem: /^-?$/.test(cell(field)) ? 'missing' : 'not_a_number', field };
    amounts[field] = amount;
  }
  if (choices.carbs === 'withFibre') amounts.carbsG -= amounts.fiberG;
  if (amounts.carbsG < 0) return { problem: 'fibre_over_carbs' };
  const gi = cell('gi') ? parseDecimal(cell('gi')) : 0;
  if (gi === undefined) return { problem: 'not_a_number', field: 'gi' };
  const kind = guessKind(name) ?? guessKind(cell('nameKo'));
  const category = kind && !cell('category') ? categoryOfKind(kind) : categoryOf(cell('category'));
  const food = foodSchema.safeParse({
    id: `menu:${hash('sha256', `${cell('code')}/${name.toLowerCase()}`, 'base64url').slice(0, 16)}`,
    name: name.replaceAll('_', ' '),
    nameKo: cell('nameKo').replaceAll('_', ' ') || undefined,
    category,
    // A drink is never offered in place of a dish, whatever its name suggests.
    kind: kind && (categoryOfKind(kind) === 'drink') === (category === 'drink') ? kind : undefined,
    aliases: [],
    portion: { en: cell('portion'), ko: '' },
    portionG,
    ...perPortion(amounts, choices.basis === '100g' ? portionG / (gramsIn(row, 'per') || 100) : 1),
    gi: Math.round(gi),
    giEstimate: !cell('gi') || /^estimate/i.test(cell('giBasis')) ? 'its food group' : undefined,
    source: `Menu ${cell('code')}`.trim(),
  });
  return food.data ?? { problem: 'impossible' };
}
