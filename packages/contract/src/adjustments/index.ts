import * as z from 'zod';
import { typedAddressSchema } from '../accounts/index.ts';
import { defineRoute, emptyReply, idSchema } from '../route.ts';

export const adjustPoints = defineRoute({
  method: 'POST',
  path: '/api/console/adjustments',
  summary:
    "Add to or take from a member's points. The member reads the note. A repeat of `requestId` changes nothing",
  access: 'operator',
  body: z.object({
    requestId: idSchema.max(100),
    email: typedAddressSchema,
    delta: z
      .int()
      .min(-100_000)
      .max(100_000)
      .refine((delta) => delta !== 0),
    note: z.string().trim().min(1).max(300),
  }),
  response: emptyReply,
});
