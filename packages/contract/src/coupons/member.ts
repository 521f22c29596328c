import { bilingualSchema } from '@campus/domain/text';
import { instantSchema } from '@campus/domain/time';
import * as z from 'zod';
import { defineCollection } from '../collection.ts';
import { defineRoute, emptyReply, idParams, idSchema } from '../route.ts';

export const itemSchema = bilingualSchema(120);

export const coupons = defineCollection({
  name: 'coupons',
  kind: 'published',
  schema: z.object({
    storeName: z.string(),
    item: itemSchema,
    cost: z.int(),
    stock: z.int(),
    validDays: z.int(),
  }),
  sort: ({ cost }) => cost,
});

/** `held`: it was open in a restored backup, and waits for the operator. */
const redemptionStatusSchema = z.enum(['issued', 'used', 'expired', 'held']);
export type RedemptionStatus = z.infer<typeof redemptionStatusSchema>;

const redemptionSchema = z.object({
  storeName: z.string(),
  item: itemSchema,
  cost: z.int(),
  code: z.string(),
  status: redemptionStatusSchema,
  issuedAt: instantSchema,
  expiresAt: instantSchema,
  usedAt: instantSchema.optional(),
});
export type Redemption = z.infer<typeof redemptionSchema>;

export const redemptions = defineCollection({
  name: 'redemptions',
  kind: 'server',
  schema: redemptionSchema,
  sort: ({ issuedAt }) => issuedAt,
});

export const redeemCoupon = defineRoute({
  method: 'POST',
  path: '/api/coupons/:id/redeem',
  summary:
    'Exchange points for a coupon at the cost that the member saw. A repeat of `requestId` gives the first coupon',
  access: 'member',
  params: idParams,
  body: z.object({ requestId: idSchema, cost: z.int() }),
  response: z.object({ redemptionId: z.string() }),
});

export const markUsed = defineRoute({
  method: 'POST',
  path: '/api/redemptions/:id/use',
  summary: 'Mark an own coupon as used, for good',
  access: 'member',
  params: idParams,
  response: emptyReply,
});
