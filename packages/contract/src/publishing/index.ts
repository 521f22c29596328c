import * as z from 'zod';

/** Members see only what is published. */
export const publishStatusSchema = z.enum(['draft', 'published', 'archived']);
export type PublishStatus = z.infer<typeof publishStatusSchema>;
