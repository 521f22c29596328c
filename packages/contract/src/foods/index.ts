import { foodSchema } from '@campus/domain/foods';
import { encodings } from '@campus/domain/encodings';
import * as z from 'zod';
import { defineCollection } from '../collection.ts';
import { defineRoute, emptyReply, idSchema } from '../route.ts';

/** A campus's own foods, and its changes to bundled ones. Foods are archived, never deleted. */
export const foods = defineCollection({ name: 'foods', kind: 'published', schema: foodSchema });

export const listFoods = defineRoute({
  method: 'GET',
  path: '/api/console/foods',
  summary: "The campus's own and changed foods",
  access: 'operator',
  response: z.object({ foods: z.array(foodSchema) }),
});

export const saveFood = defineRoute({
  method: 'PUT',
  path: '/api/console/foods',
  summary: 'Add, change or archive a food',
  access: 'operator',
  body: foodSchema.safeExtend({ id: idSchema.max(120) }),
  response: emptyReply,
});

export const menuFields = [
  'name',
  'nameKo',
  'code',
  'category',
  'portionG',
  'portion',
  'per',
  'carbsG',
  'sugarG',
  'fiberG',
  'proteinG',
  'fatG',
  'gi',
  'giBasis',
] as const;
export type MenuField = (typeof menuFields)[number];

const menuChoicesSchema = z.object({
  /** The column for each of `menuFields`, in order, joined by commas; -1 for none. Matched by heading if absent. */
  columns: z
    .string()
    .regex(/^(-1|\d{1,3})(,(-1|\d{1,3}))*$/)
    .optional(),
  basis: z.enum(['portion', '100g']).optional(),
  carbs: z.enum(['withFibre', 'withoutFibre']).optional(),
});
export type MenuChoices = z.infer<typeof menuChoicesSchema>;

const menuProblemSchema = z.enum([
  'no_name',
  'no_portion',
  'missing',
  'not_a_number',
  'fibre_over_carbs',
  'impossible',
  'repeated',
  'extra_cells',
]);
export type MenuProblem = z.infer<typeof menuProblemSchema>;

const menuPreviewSchema = z.object({
  headings: z.array(z.string()),
  choices: menuChoicesSchema.required(),
  accepted: z.int(),
  refused: z.int(),
  sample: z.array(foodSchema),
  /** The first 500. */
  errors: z.array(
    z.object({ row: z.int(), name: z.string(), problem: menuProblemSchema, heading: z.string().optional() }),
  ),
});
export type MenuPreview = z.infer<typeof menuPreviewSchema>;

export const importMenu = defineRoute({
  method: 'POST',
  path: '/api/console/menus',
  summary: 'Preview a CSV or xlsx menu of up to 20 MB and 20,000 foods, or with `store` add its foods',
  access: 'operator',
  query: menuChoicesSchema.extend({
    encoding: z.enum(encodings).optional(),
    store: z.literal('yes').optional(),
  }),
  consumes: 'application/octet-stream',
  response: menuPreviewSchema,
});
