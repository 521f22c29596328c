import * as z from 'zod';
import { instantSchema, isoDateSchema } from '../time/index.ts';

export const ledgerReasonSchema = z.enum(['lesson', 'record', 'mission', 'redeem', 'refund', 'adjustment']);
export type LedgerReason = z.infer<typeof ledgerReasonSchema>;

export const ledgerEntrySchema = z.object({
  delta: z.int(),
  reason: ledgerReasonSchema,
  refId: z.string(),
  /** The campus day that the entry counts towards. */
  day: isoDateSchema,
  createdAt: instantSchema,
  /** What it was for: a mission's or lesson's title, a coupon's item, an adjustment's note. */
  label: z.union([z.string(), z.object({ en: z.string(), ko: z.string() })]).optional(),
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export const ledgerEntryId = (reason: LedgerReason, refId: string): string => `${reason}:${refId}`;
