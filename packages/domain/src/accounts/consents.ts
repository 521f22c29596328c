import * as z from 'zod';

export const consentKindSchema = z.enum(['processing', 'checkupLinking', 'outsideAi']);
export type ConsentKind = z.infer<typeof consentKindSchema>;

/** Raise a version when its wording changes in substance: members are then asked again. */
export const consentVersions: Record<ConsentKind, number> = {
  processing: 1,
  checkupLinking: 1,
  outsideAi: 1,
};

/** With backups kept as long again, every copy is gone within 30 days. */
export const DAYS_UNTIL_PURGE = 14;
