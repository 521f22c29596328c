import { instantSchema } from '@campus/domain/time';
import * as z from 'zod';
import { publishStatusSchema as status } from '../publishing/index.ts';
import { defineRoute, emptyReply, idParams, idSchema } from '../route.ts';
import { itemSchema } from './member.ts';

const storeSchema = z.object({ name: z.string().trim().min(1).max(120), status });
const offerSchema = z.object({
  storeId: idSchema,
  item: itemSchema,
  cost: z.int().min(1).max(1_000_000),
  /** What the store is paid, in hundredths of the campus's currency. */
  cashCents: z.int().min(0).max(1e10),
  validDays: z.int().min(1).max(366),
  status,
});
export type Offer = z.infer<typeof offerSchema>;

const change = { access: 'operator', params: idParams, response: emptyReply } as const;

export const listCatalogue = defineRoute({
  method: 'GET',
  path: '/api/console/catalogue',
  summary: 'Stores, their coupons, and issued coupons that wait after a restore',
  access: 'operator',
  response: z.object({
    stores: z.array(storeSchema.extend({ id: z.string() })),
    coupons: z.array(offerSchema.extend({ id: z.string(), stock: z.int() })),
    held: z.array(
      z.object({
        id: z.string(),
        code: z.string(),
        storeName: z.string(),
        item: itemSchema,
        issuedAt: instantSchema,
      }),
    ),
  }),
});

export const saveStore = defineRoute({
  ...change,
  method: 'PUT',
  path: '/api/console/stores/:id',
  summary: 'Create or change a store',
  body: storeSchema,
});

export const saveCoupon = defineRoute({
  ...change,
  method: 'PUT',
  path: '/api/console/coupons/:id',
  summary: 'Create or change a coupon. `firstStock` counts only on creation',
  body: offerSchema.extend({ firstStock: z.int().min(0).max(1_000_000).default(0) }),
});

export const changeStock = defineRoute({
  ...change,
  method: 'POST',
  path: '/api/console/coupons/:id/stock',
  summary: 'Add or remove stock. A repeat of `requestId` changes nothing',
  body: z.object({ requestId: idSchema, delta: z.int().min(-1_000_000).max(1_000_000) }),
});

export const settleHeld = defineRoute({
  method: 'POST',
  path: '/api/console/held-coupons',
  summary: 'Say whether coupons that wait after a restore had been used, or may be used again',
  access: 'operator',
  body: z.object({ ids: z.array(idSchema).max(1000), wereUsed: z.boolean() }),
  response: emptyReply,
});

const statementQuery = z.object({ month: z.string().regex(/^(19|20)\d\d-(0[1-9]|1[0-2])$/) });

export const listStatements = defineRoute({
  method: 'GET',
  path: '/api/console/statements',
  summary: 'What each store is owed for a month',
  access: 'operator',
  query: statementQuery,
  response: z.object({
    statements: z.array(z.object({ id: z.string(), name: z.string(), used: z.int(), cashCents: z.number() })),
  }),
});

export const downloadStatement = defineRoute({
  method: 'GET',
  path: '/api/console/statements/:id',
  summary: "A store's statement for a month",
  access: 'operator',
  params: idParams,
  query: statementQuery,
  produces: 'text/csv; charset=utf-8',
});
