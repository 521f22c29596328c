import { instantSchema } from '@campus/domain/time';
import * as z from 'zod';
import { defineRoute, idSchema } from '../route.ts';
import { itemSchema } from './member.ts';

const verdictSchema = z.object({
  verdict: z.enum(['valid', 'confirmed', 'used', 'expired', 'held', 'otherStore', 'unknown']),
  item: itemSchema.optional(),
  storeName: z.string().optional(),
  usedAt: instantSchema.optional(),
});
export type Verdict = z.infer<typeof verdictSchema>;

export const getStoreDay = defineRoute({
  method: 'GET',
  path: '/api/store',
  summary: "The clerk's store and today's count",
  access: 'clerk',
  response: z.object({ name: z.string(), usedToday: z.int() }),
});

export const checkCode = defineRoute({
  method: 'POST',
  path: '/api/store/codes',
  summary:
    'Look a code up, or with `confirmation` use it up. A repeat of one confirmation is answered `confirmed` again',
  access: 'clerk',
  body: z.object({ code: z.string().max(100), confirmation: idSchema.optional() }),
  response: verdictSchema,
});
