import { checkupSchema, rangeTableSchema } from '@campus/domain/checkups';
import { DAY, dayNumber } from '@campus/domain/time';
import * as z from 'zod';
import { defineCollection } from '../collection.ts';
import { arrivalSchema, departureRequestSchema, departureSchema } from '../outside/index.ts';
import { defineRoute, emptyReply } from '../route.ts';

export const checkups = defineCollection({
  name: 'checkups',
  kind: 'device',
  schema: checkupSchema,
  sort: ({ date }) => dayNumber(date),
  // A day ahead, since it is already tomorrow somewhere.
  refuse: ({ date }, now) => (dayNumber(date) > now / DAY + 1 ? 'in_future' : undefined),
});

export const RANGES_ID = 'ranges';
/** Absent until a campus changes the defaults. */
export const referenceRanges = defineCollection({
  name: 'referenceRanges',
  kind: 'published',
  schema: rangeTableSchema,
});

const linkedSchema = z.object({ found: z.int(), added: z.int() });

export const linkCheckups = defineRoute({
  method: 'POST',
  path: '/api/checkups/link',
  summary:
    "Fetch the member's checkups from the campus's provider, or say where to sign in first. Withdrawing the consent unlinks",
  access: 'member',
  body: departureRequestSchema.extend({ arrival: arrivalSchema.optional() }),
  response: z.object({ linked: linkedSchema.optional(), signInFirst: departureSchema.optional() }),
});

export const getRanges = defineRoute({
  method: 'GET',
  path: '/api/console/ranges',
  summary: 'The reference ranges in force',
  access: 'operator',
  response: rangeTableSchema,
});

export const saveRanges = defineRoute({
  method: 'PUT',
  path: '/api/console/ranges',
  summary: 'Change the reference ranges',
  access: 'operator',
  body: rangeTableSchema,
  response: emptyReply,
});
