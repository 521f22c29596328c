import { isInFuture, measurementSchema } from '@campus/domain/records';
import { defineCollection } from '../collection.ts';

export const measurements = defineCollection({
  name: 'measurements',
  kind: 'device',
  schema: measurementSchema,
  group: (record) => record.type,
  sort: (record) => record.takenAt,
  refuse: (record, now) => (isInFuture(record.takenAt, now) ? 'in_future' : undefined),
});
