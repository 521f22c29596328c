import * as z from 'zod';
import { UnreadableFile } from '../imports/index.ts';
import { parseDecimal } from '../text/index.ts';

/** A field of the wrong shape counts as absent, so that one odd entry costs only itself. */
const maybe = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined);
const text = maybe(z.string());
const codings = maybe(z.array(z.object({ system: text, code: text, display: text })));
const decimal = z.union([z.number(), z.string().transform(parseDecimal)]);
const part = z.object({
  code: maybe(z.object({ coding: codings, text })),
  valueQuantity: maybe(z.object({ value: maybe(decimal), comparator: text, code: text, unit: text })),
});
export const resourceSchema = part.extend({
  resourceType: z.string(),
  id: text,
  status: text,
  meta: maybe(z.object({ tag: codings })),
  subject: maybe(z.object({ reference: text, identifier: maybe(z.object({ value: text })), display: text })),
  effectiveDateTime: text,
  effectiveInstant: text,
  effectivePeriod: maybe(z.object({ start: text, end: text })),
  issued: text,
  component: maybe(z.array(part)),
  note: maybe(z.array(z.object({ text }))),
  result: maybe(z.array(z.object({ reference: text }))),
  contained: maybe(z.array(z.unknown())),
  entry: maybe(z.array(z.object({ fullUrl: text, resource: z.unknown().optional() }).catch({}))),
});
export type Resource = z.infer<typeof resourceSchema>;
export type Part = z.infer<typeof part>;

export interface Entry {
  resource: Resource;
  fullUrl?: string;
  parent?: Resource;
}

const MAX_NESTING = 5;

export function entriesIn(json: unknown, depth: number, place: Omit<Entry, 'resource'> = {}): Entry[] {
  const resource = resourceSchema.safeParse(json).data;
  if (!resource) return [];
  if (depth > MAX_NESTING)
    throw new UnreadableFile('not_recognised', `The bundle nests more than ${MAX_NESTING} deep.`);
  if (resource.resourceType === 'Bundle')
    return (resource.entry ?? []).flatMap(({ fullUrl, resource: inner }) =>
      entriesIn(inner, depth + 1, { fullUrl }),
    );
  const contained = resource.resourceType === 'DiagnosticReport' ? (resource.contained ?? []) : [];
  return [
    { resource, ...place },
    ...contained.flatMap((inner) => entriesIn(inner, depth + 1, { parent: resource })),
  ];
}
