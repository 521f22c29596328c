import { encodings } from '@campus/domain/encodings';
import { instantSchema } from '@campus/domain/time';
import * as z from 'zod';
import { defineCollection } from '../collection.ts';
import { defineRoute, emptyReply, idParams } from '../route.ts';

export const importAnswersSchema = z.object({
  encoding: z.enum(encodings).optional(),
  dateOrder: z.enum(['dmy', 'mdy', 'ymd']).optional(),
  weightUnit: z.enum(['kg', 'lb']).optional(),
  glucoseUnit: z.enum(['mg/dL', 'mmol/L']).optional(),
});
export type ImportAnswers = z.infer<typeof importAnswersSchema>;

export const questionSchema = z.object({
  about: importAnswersSchema.keyof(),
  options: z.array(z.string()),
  example: z.string(),
});

const summarySchema = z.object({
  sources: z.array(z.string()),
  /** What is new, by record type and `checkups`. */
  counts: z.record(z.string(), z.int()),
  firstDate: z.string().optional(),
  lastDate: z.string().optional(),
});

const previewSchema = summarySchema.extend({
  id: z.string(),
  units: z.array(z.string()),
  alreadyThere: z.int(),
  skipped: z.array(z.object({ reason: z.string(), count: z.int(), examples: z.array(z.string()) })),
});
export type ImportPreview = z.infer<typeof previewSchema>;

export const imports = defineCollection({
  name: 'imports',
  kind: 'server',
  schema: summarySchema.extend({
    createdAt: instantSchema,
    state: z.enum(['partial', 'imported', 'undone']),
  }),
  sort: ({ createdAt }) => createdAt,
});

export const previewImport = defineRoute({
  method: 'POST',
  path: '/api/imports',
  summary:
    'Read a file and say what it would add. Refuses with `question` where the encoding, a unit or the order of a date is undecidable',
  access: 'member',
  query: importAnswersSchema.extend({ timeZone: z.string().max(80) }),
  consumes: 'application/octet-stream',
  response: previewSchema,
});

export const advanceImport = defineRoute({
  method: 'PUT',
  path: '/api/imports/:id',
  summary: 'Apply or undo the next part of an import. Repeat until `percent` is 100',
  access: 'member',
  params: idParams,
  body: z.object({ applied: z.boolean() }),
  response: z.object({ percent: z.int() }),
});

export const forgetImport = defineRoute({
  method: 'DELETE',
  path: '/api/imports/:id',
  summary: 'Drop a preview, or the means to undo or redo an import. Records stay as they are',
  access: 'member',
  params: idParams,
  response: emptyReply,
});
