import * as z from 'zod';
import { eatenFoodSchema, type EatenFood } from '../records/index.ts';
import { roundTo, type Localized } from '../text/index.ts';

export type FoodItem = EatenFood['food'];

const KINDS = {
  main: [
    'rice',
    'riceDish',
    'riceSoup',
    'roll',
    'noodles',
    'porridge',
    'stew',
    'meat',
    'fish',
    'street',
    'sandwich',
    'pizza',
    'cereal',
  ],
  side: [
    'soup',
    'vegetable',
    'banchan',
    'potato',
    'bread',
    'pastry',
    'fruit',
    'snack',
    'sweet',
    'dairy',
    'spread',
  ],
  drink: ['soft', 'juice', 'milk', 'coffee'],
} as const;

/** Foods of one kind can stand in for one another in a meal. */
export const foodKindSchema = z.enum([...KINDS.main, ...KINDS.side, ...KINDS.drink]);
export type FoodKind = z.infer<typeof foodKindSchema>;

export const categoryOfKind = (kind: FoodKind): FoodItem['category'] =>
  KINDS.drink.some((one) => one === kind)
    ? 'drink'
    : KINDS.side.some((one) => one === kind)
      ? 'side'
      : 'main';

export const nutrients = ['carbsG', 'sugarG', 'fiberG', 'proteinG', 'fatG'] as const;
export type Nutrients = Record<(typeof nutrients)[number], number>;

export const foodSchema = eatenFoodSchema.shape.food
  .extend({
    portionG: z.number().min(1).max(5000),
    kind: foodKindSchema.optional(),
    aliases: z.array(z.string().trim().max(100)).max(20),
    portion: z.object({ en: z.string().max(100), ko: z.string().max(100) }),
    /** What the GI was taken from, when it is not the food's own published value. */
    giEstimate: z.string().max(200).optional(),
    source: z.string().max(200),
    /** A staple, which a search puts first. */
    plain: z.boolean().optional(),
    archived: z.boolean().optional(),
  })
  .refine(
    ({ carbsG, fiberG, proteinG, fatG, sugarG, portionG }) =>
      Math.max(carbsG + fiberG, sugarG) + proteinG + fatG <= portionG * 1.03,
    {
      path: ['portionG'],
      message: 'The nutrients weigh more than the portion',
    },
  );
export type Food = z.infer<typeof foodSchema>;

export const perPortion = (amounts: Nutrients, factor: number): Nutrients =>
  Object.fromEntries(nutrients.map((name) => [name, roundTo(amounts[name] * factor, 3)])) as Nutrients;

export const foodName = ({ name, nameKo = '' }: Pick<FoodItem, 'name' | 'nameKo'>): Localized => ({
  en: name,
  ko: nameKo,
});

/** Only what a run or a record keeps of the food. */
export const eaten = (food: FoodItem, portions = 1): EatenFood => eatenFoodSchema.parse({ food, portions });
