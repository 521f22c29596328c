import { responseSchema } from '@campus/domain/questionnaires';
import { defineCollection } from '../collection.ts';

export const responses = defineCollection({
  name: 'responses',
  kind: 'device',
  schema: responseSchema,
  sort: ({ submittedAt }) => submittedAt,
});
