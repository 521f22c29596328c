import { consentKindSchema, preferencesSchema, profileSchema } from '@campus/domain/accounts';
import { instantSchema } from '@campus/domain/time';
import * as z from 'zod';
import { defineCollection } from '../collection.ts';
import { defineRoute, emptyReply } from '../route.ts';

/** The id of the only row in `profile` and in `preferences`. */
export const OWN_ROW_ID = 'me';

export const profile = defineCollection({
  name: 'profile',
  kind: 'device',
  schema: profileSchema,
  refuse: ({ birthYear }, now) => (birthYear > new Date(now).getUTCFullYear() ? 'in_future' : undefined),
});

export const preferences = defineCollection({
  name: 'preferences',
  kind: 'device',
  schema: preferencesSchema,
});

/** One row per kind of consent, with the kind as its id. */
export const consents = defineCollection({
  name: 'consents',
  kind: 'server',
  schema: z.object({ version: z.int(), givenAt: instantSchema, withdrawnAt: instantSchema.optional() }),
});

export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  state: z.enum(['onboarding', 'active', 'deleting']),
  hasPassword: z.boolean(),
  /** While deletion is pending: when everything is removed. */
  purgeAt: instantSchema.optional(),
});
export type Account = z.infer<typeof accountSchema>;

export const getAccount = defineRoute({
  method: 'GET',
  path: '/api/account',
  summary: 'The signed-in account',
  access: 'account',
  response: accountSchema,
});

export const completeOnboarding = defineRoute({
  method: 'POST',
  path: '/api/account/onboarding',
  summary: 'Consent to processing and store the profile',
  access: 'account',
  body: z.object({ profile: profileSchema, preferences: preferencesSchema, consentVersion: z.int() }),
  response: accountSchema,
});

export const PASSWORD_LENGTH = { min: 12, max: 200 } as const;

export const setPassword = defineRoute({
  method: 'PUT',
  path: '/api/account/password',
  summary:
    'Set or change the password. Needs the current one, a mailed code, or a sign-in by mail in the last 15 minutes',
  access: 'member',
  body: z.object({
    password: z.string().min(PASSWORD_LENGTH.min).max(PASSWORD_LENGTH.max),
    code: z.string().max(40).optional(),
    currentPassword: z.string().max(PASSWORD_LENGTH.max).optional(),
  }),
  response: accountSchema,
});

export const giveConsent = defineRoute({
  method: 'PUT',
  path: '/api/consents/:kind',
  summary: 'Give a consent in its current version',
  access: 'member',
  params: z.object({ kind: consentKindSchema }),
  body: z.object({ version: z.int() }),
  response: emptyReply,
});

export const withdrawConsent = defineRoute({
  method: 'DELETE',
  path: '/api/consents/:kind',
  summary: 'Withdraw a consent and remove what depends on it',
  access: 'member',
  params: z.object({ kind: consentKindSchema }),
  response: emptyReply,
});
