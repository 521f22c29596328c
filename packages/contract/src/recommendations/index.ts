import { recommendationSchema, sharedFactsSchema } from '@campus/domain/recommendations';
import { languageSchema } from '@campus/domain/text';
import { instantSchema } from '@campus/domain/time';
import * as z from 'zod';
import { defineCollection } from '../collection.ts';
import { defineRoute, emptyReply } from '../route.ts';

const adviceSchema = z.object({
  /** Empty after the data that they came from was withdrawn. */
  items: z.array(recommendationSchema),
  createdAt: instantSchema,
  /** What was sent to the AI for this list, answered or not. */
  shared: sharedFactsSchema.optional(),
  /** Made while the member was hiding weight and diet, so that it names neither. */
  hidesDiet: z.boolean().optional(),
  factsKey: z.string(),
  /** The campus days on which the AI last answered, and on which Refresh was last spent. */
  aiDay: z.string().optional(),
  refreshedDay: z.string().optional(),
  variant: z.int(),
});
export type Advice = z.infer<typeof adviceSchema>;

export const recommendations = defineCollection({
  name: 'recommendations',
  kind: 'server',
  schema: adviceSchema,
});

export const getRecommendations = defineRoute({
  method: 'POST',
  path: '/api/recommendations',
  summary: "Bring the member's recommendations up to date. They arrive by sync",
  access: 'member',
  body: z.object({ language: languageSchema, refresh: z.boolean() }),
  response: emptyReply,
});
