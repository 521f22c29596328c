import { instantSchema } from '@campus/domain/time';
import * as z from 'zod';
import { accountSchema, typedAddressSchema } from '../accounts/index.ts';
import { defineRoute, emptyReply, idParams } from '../route.ts';

export const requestDeletion = defineRoute({
  method: 'POST',
  path: '/api/account/deletion',
  summary: 'Ask for the account to be deleted, and end every sign-in',
  access: 'account',
  response: emptyReply,
});

export const cancelDeletion = defineRoute({
  method: 'DELETE',
  path: '/api/account/deletion',
  summary: 'Keep the account, and consent to processing again',
  access: 'account',
  response: accountSchema,
});

export const listDeletions = defineRoute({
  method: 'GET',
  path: '/api/console/deletions',
  summary: 'Pending deletions, and the latest completed ones',
  access: 'operator',
  response: z.object({
    deletions: z.array(
      z.object({
        id: z.string(),
        requestedAt: instantSchema,
        dueAt: instantSchema,
        purgedAt: instantSchema.optional(),
      }),
    ),
  }),
});

export const completeDeletion = defineRoute({
  method: 'POST',
  path: '/api/console/deletions/:id/complete',
  summary: 'Purge an account whose deletion is pending, now',
  access: 'operator',
  params: idParams,
  response: emptyReply,
});

export const retireAddress = defineRoute({
  method: 'POST',
  path: '/api/console/retired-addresses',
  summary: 'Free an address for its next holder. Its account is signed out and queued for deletion',
  access: 'admin',
  body: z.object({ email: typedAddressSchema }),
  response: emptyReply,
});
