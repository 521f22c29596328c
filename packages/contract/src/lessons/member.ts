import { LESSON_IMAGE_PATH, lessonLimits, lessonSchema } from '@campus/domain/lessons';
import { instantSchema } from '@campus/domain/time';
import * as z from 'zod';
import { defineCollection } from '../collection.ts';
import { defineRoute, idParams } from '../route.ts';

export const lessons = defineCollection({ name: 'lessons', kind: 'published', schema: lessonSchema });

/** Under the lesson's id. */
export const lessonCompletions = defineCollection({
  name: 'lessonCompletions',
  kind: 'server',
  schema: z.object({ completedAt: instantSchema, points: z.int(), reflection: z.string().optional() }),
  sort: (completion) => completion.completedAt,
});

export const completeLesson = defineRoute({
  method: 'POST',
  path: '/api/lessons/:id/complete',
  summary: "Answer a lesson's quiz or reflection. It pays once; a repeat gives the first result",
  access: 'member',
  params: idParams,
  body: z.object({
    answerIndex: z.int().min(0).optional(),
    reflection: z.string().trim().max(lessonLimits.reflection).optional(),
  }),
  response: z.discriminatedUnion('completed', [
    z.object({ completed: z.literal(true), points: z.int() }),
    z.object({ completed: z.literal(false), explanation: z.object({ en: z.string(), ko: z.string() }) }),
  ]),
});

export const getLessonImage = defineRoute({
  method: 'GET',
  path: `${LESSON_IMAGE_PATH}:id`,
  summary: "A lesson's image. Its id is the hash of its bytes, and a lesson's page carries no credentials",
  access: 'public',
  params: idParams,
  produces: 'image/*',
});
