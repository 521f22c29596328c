import * as z from 'zod';
import { defineRoute } from '../route.ts';

export const APP_SCHEME = 'campushealth';

/** The app's screens that finish a sign-in at another service. */
export const RETURN_PATHS = { sso: 'sign-in/return', clinic: 'checkups/return' } as const;

/** The device keeps these while the member is away, so only the device that began a sign-in can finish it. */
const attemptSchema = z.object({
  state: z.string().max(200),
  verifier: z.string().max(200),
  nonce: z.string().max(200),
});

export const departureRequestSchema = z.object({ onPhone: z.boolean() });
export const departureSchema = z.object({ url: z.string(), attempt: attemptSchema });
export type Departure = z.infer<typeof departureSchema>;

export const arrivalSchema = z.object({
  attempt: attemptSchema,
  parameters: z.record(z.string().max(100), z.string().max(4000)),
});
export type Arrival = z.infer<typeof arrivalSchema>;

export const returnFromOutside = defineRoute({
  method: 'GET',
  path: '/api/oauth/callback',
  summary: 'The redirect address to register at other services. It only sends the browser on to the app',
  access: 'public',
  query: z.looseObject({ state: z.string().regex(/^(sso|clinic)\.(phone|web)\./) }),
  produces: 'text/plain',
});
