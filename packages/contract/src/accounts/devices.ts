import { instantSchema } from '@campus/domain/time';
import * as z from 'zod';
import { defineRoute, emptyReply, idParams, idSchema } from '../route.ts';
import { deviceSchema } from './sign-in.ts';

export const listSignIns = defineRoute({
  method: 'GET',
  path: '/api/account/sign-ins',
  summary: 'The devices that are signed in, most recently used first',
  access: 'member',
  response: z.object({
    signIns: z.array(
      deviceSchema.extend({
        id: z.string(),
        signedInAt: instantSchema,
        lastSeenAt: instantSchema,
        current: z.boolean(),
      }),
    ),
  }),
});

export const endSignIn = defineRoute({
  method: 'DELETE',
  path: '/api/account/sign-ins/:id',
  summary: 'Sign a device out. It wipes the account’s data at its next contact',
  access: 'member',
  params: idParams,
  response: emptyReply,
});

export const checkHeldData = defineRoute({
  method: 'POST',
  path: '/api/held-data',
  summary: 'Which data a device must wipe, of what it kept from sign-ins that have ended',
  access: 'public',
  body: z.object({
    held: z.array(z.object({ accountId: idSchema, signInId: idSchema, signedInAt: instantSchema })).max(50),
  }),
  response: z.object({ wipe: z.array(z.string()) }),
});
