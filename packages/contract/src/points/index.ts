import { ledgerEntrySchema } from '@campus/domain/points';
import { defineCollection } from '../collection.ts';

/** Row ids come from `ledgerEntryId`. */
export const ledger = defineCollection({
  name: 'ledger',
  kind: 'server',
  schema: ledgerEntrySchema,
  sort: (entry) => entry.createdAt,
});
