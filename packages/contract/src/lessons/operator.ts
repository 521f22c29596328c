import { authoredLessonSchema } from '@campus/domain/lessons';
import * as z from 'zod';
import { publishStatusSchema } from '../publishing/index.ts';
import { defineRoute, emptyReply, idParams } from '../route.ts';

const managedLessonSchema = z.object({
  id: z.string(),
  lesson: authoredLessonSchema,
  status: publishStatusSchema,
});
export type ManagedLesson = z.infer<typeof managedLessonSchema>;

export const listLessons = defineRoute({
  method: 'GET',
  path: '/api/console/lessons',
  summary: 'Every lesson, newest first, and how many of the starter library are not among them',
  access: 'operator',
  response: z.object({ lessons: z.array(managedLessonSchema), starterLeft: z.int() }),
});

export const saveLesson = defineRoute({
  method: 'PUT',
  path: '/api/console/lessons/:id',
  summary: 'Create or change a lesson under an id that the caller chooses',
  access: 'operator',
  params: idParams,
  body: managedLessonSchema.omit({ id: true }),
  response: emptyReply,
});

export const addStarterLessons = defineRoute({
  method: 'POST',
  path: '/api/console/starter-lessons',
  summary: 'Add the lessons of the starter library that the campus does not have yet',
  access: 'operator',
  body: z.object({ status: publishStatusSchema.exclude(['archived']) }),
  response: emptyReply,
});

export const uploadLessonImage = defineRoute({
  method: 'POST',
  path: '/api/console/lesson-images',
  summary: 'Store a PNG, JPEG or WebP image of up to 5 MB',
  access: 'operator',
  consumes: 'application/octet-stream',
  response: z.object({ path: z.string() }),
});
