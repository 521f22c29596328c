import { responseSchema } from '@campus/domain/questionnaires';
import { DAY } from '@campus/domain/time';
import { defineCollection } from '../collection.ts';

export const responses = defineCollection({
  name: 'responses',
  kind: 'device',
  schema: responseSchema,
  sort: ({ submittedAt }) => submittedAt,
  // Answers from a clock set years ahead would be the latest for ever.
  refuse: ({ submittedAt }, now) => (submittedAt > now + DAY ? 'in_future' : undefined),
});
