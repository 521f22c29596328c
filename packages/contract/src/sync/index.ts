import { instantSchema } from '@campus/domain/time';
import * as z from 'zod';
import { defineRoute, idSchema } from '../route.ts';

export const SYNC_PROTOCOL = 1;
export const MAX_CHANGES = 500;
const MAX_PAGE_ROWS = 5000;
export const SYNC_BODY_LIMIT = 8 * 1024 * 1024;

/** Milliseconds on the server's clock. It orders edits of one row and is never a cursor. */
const stampSchema = z.int().min(0);

/** `data` is null for a deleted row. */
const syncedRowSchema = z.object({
  collection: z.string(),
  id: z.string(),
  stamp: stampSchema,
  group: z.string().optional(),
  sort: z.int().optional(),
  data: z.unknown(),
});
export type SyncedRow = z.infer<typeof syncedRowSchema>;

/** `data` is checked against the collection entry by entry, so that one bad entry does not block the rest. */
const changeSchema = z.object({
  entry: z.int().min(0),
  collection: z.string().max(60),
  id: idSchema,
  stamp: stampSchema,
  data: z.unknown(),
});
export type Change = z.infer<typeof changeSchema>;

const outcomeSchema = z.object({
  entry: z.int(),
  /** The stamp that the edit competed with. */
  stamp: stampSchema,
  /** The reason code, if the edit was refused. */
  refused: z.string().optional(),
  /** Present when the server's row is not this edit: that row, or null if there is none. */
  current: syncedRowSchema.nullable().optional(),
});
export type Outcome = z.infer<typeof outcomeSchema>;

const cursorSchema = z.object({
  epoch: z.string().max(60),
  own: z.int().min(0),
  published: z.int().min(0),
});
export type Cursor = z.infer<typeof cursorSchema>;

export const sync = defineRoute({
  method: 'POST',
  path: '/api/sync',
  summary: 'Send queued edits and receive what changed',
  access: 'member',
  bodyLimit: SYNC_BODY_LIMIT,
  body: z.object({
    protocol: z.int(),
    /** Whose queue this is. A browser's cookie can change under an open tab. */
    accountId: idSchema,
    deviceId: idSchema,
    cursor: cursorSchema.nullable(),
    changes: z.array(changeSchema).max(MAX_CHANGES),
    limit: z.int().min(1).max(MAX_PAGE_ROWS).default(1000),
  }),
  response: z.object({
    serverTime: instantSchema,
    balance: z.int(),
    cursor: cursorSchema,
    more: z.boolean(),
    /** After a restore: the collections to offer again. The device drops the others and pulls afresh. */
    offerAgain: z.array(z.string()).optional(),
    outcomes: z.array(outcomeSchema),
    rows: z.array(syncedRowSchema),
  }),
});
export type SyncReply = z.output<typeof sync.response>;
