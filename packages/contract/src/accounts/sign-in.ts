import { languageSchema } from '@campus/domain/text';
import { instantSchema } from '@campus/domain/time';
import * as z from 'zod';
import { defineRoute, emptyReply } from '../route.ts';
import { accountSchema, PASSWORD_LENGTH } from './account.ts';

export const typedAddressSchema = z.string().max(254);

/** A phone gets its token in the reply; a browser gets an HttpOnly cookie. */
export const deviceSchema = z.object({
  kind: z.enum(['phone', 'ownBrowser', 'sharedBrowser']),
  name: z.string().max(80),
});
export type Device = z.infer<typeof deviceSchema>;

export const signedInSchema = z.object({
  account: accountSchema,
  signInId: z.string(),
  token: z.string().optional(),
  serverTime: instantSchema,
});
export type SignedIn = z.infer<typeof signedInSchema>;

export const requestSignInMail = defineRoute({
  method: 'POST',
  path: '/api/sign-in/mail',
  summary: 'Mail a sign-in link (/sign-in/link#<token>) and an eight-digit code',
  access: 'public',
  body: z.object({ email: typedAddressSchema, language: languageSchema }),
  response: emptyReply,
});

export const signInWithCode = defineRoute({
  method: 'POST',
  path: '/api/sign-in/code',
  summary: 'Sign in with the mailed code',
  access: 'public',
  body: z.object({ email: typedAddressSchema, code: z.string().max(40), device: deviceSchema }),
  response: signedInSchema,
});

export const describeSignInLink = defineRoute({
  method: 'POST',
  path: '/api/sign-in/link/describe',
  summary: 'Whose link this is, without using it up',
  access: 'public',
  body: z.object({ token: z.string().max(200) }),
  response: z.object({ email: z.string() }),
});

export const signInWithLink = defineRoute({
  method: 'POST',
  path: '/api/sign-in/link',
  summary: 'Sign in by confirming the mailed link',
  access: 'public',
  body: z.object({ token: z.string().max(200), device: deviceSchema }),
  response: signedInSchema,
});

export const signInWithPassword = defineRoute({
  method: 'POST',
  path: '/api/sign-in/password',
  summary: 'Sign in with a password',
  access: 'public',
  body: z.object({
    email: typedAddressSchema,
    password: z.string().max(PASSWORD_LENGTH.max),
    device: deviceSchema,
  }),
  response: signedInSchema,
});

export const signOut = defineRoute({
  method: 'POST',
  path: '/api/sign-out',
  summary: 'End this sign-in',
  access: 'account',
  response: emptyReply,
});
