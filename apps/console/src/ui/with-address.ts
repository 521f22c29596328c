import { canonicalAddress } from '@campus/domain/accounts';
import type * as z from 'zod';

/** The server refuses a bad address after its schema. This puts the same refusal beside the field. */
export const withAddress = <Body extends { email: string }>(schema: z.ZodType<Body>): z.ZodType<Body> =>
  schema.refine(({ email }) => canonicalAddress(email), {
    path: ['email'],
    error: 'Enter an e-mail address',
    when: () => true,
  });
