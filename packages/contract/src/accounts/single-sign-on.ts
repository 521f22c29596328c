import * as z from 'zod';
import { arrivalSchema, departureRequestSchema, departureSchema } from '../outside/index.ts';
import { defineRoute } from '../route.ts';
import { deviceSchema, signedInSchema } from './sign-in.ts';

export const beginSingleSignOn = defineRoute({
  method: 'POST',
  path: '/api/sign-in/sso/begin',
  summary: "Where to sign in with the university's account",
  access: 'public',
  body: departureRequestSchema,
  response: departureSchema,
});

export const finishSingleSignOn = defineRoute({
  method: 'POST',
  path: '/api/sign-in/sso',
  summary: "Sign in with the university's answer",
  access: 'public',
  body: z.object({ arrival: arrivalSchema, device: deviceSchema }),
  response: signedInSchema,
});
