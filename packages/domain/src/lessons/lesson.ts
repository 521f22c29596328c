import * as z from 'zod';
import { interestGroupSchema } from '../accounts/index.ts';
import { bilingualSchema } from '../text/index.ts';

export const lessonLimits = {
  body: 20_000,
  options: 6,
  points: 1000,
  reflection: 2000,
  imageBytes: 5 * 1024 * 1024,
} as const;

/** The only place that a lesson's images may come from. */
export const LESSON_IMAGE_PATH = '/api/lesson-images/';

const question = bilingualSchema(500);
const reflect = z.object({ type: z.literal('reflect'), question });
const quiz = z.object({
  type: z.literal('quiz'),
  question,
  options: z.array(bilingualSchema(300)).min(2).max(lessonLimits.options),
});

/** A lesson as members get it: without the quiz's answer. */
export const lessonSchema = z.object({
  title: bilingualSchema(120),
  /** Markdown. */
  body: bilingualSchema(lessonLimits.body),
  interestGroups: z.array(interestGroupSchema).min(1).max(5),
  points: z.int().min(1).max(lessonLimits.points),
  activity: z.discriminatedUnion('type', [quiz, reflect]),
});
export type Lesson = z.infer<typeof lessonSchema>;

export const authoredLessonSchema = lessonSchema.extend({
  activity: z.discriminatedUnion('type', [
    quiz
      .extend({ answerIndex: z.int().min(0), explanation: bilingualSchema(1000) })
      .refine(({ answerIndex, options }) => answerIndex < options.length, {
        path: ['answerIndex'],
        message: 'Mark one option as the answer',
      }),
    reflect,
  ]),
});
export type AuthoredLesson = z.infer<typeof authoredLessonSchema>;
