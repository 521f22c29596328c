import * as z from 'zod';
import type { IndicatorCode } from '../checkups/index.ts';
import type { Localized } from '../text/index.ts';
import { instantSchema } from '../time/index.ts';

export const categories = ['diet', 'activity', 'sleep', 'stress', 'substances'] as const;
export const categorySchema = z.enum(categories);
export type Category = z.infer<typeof categorySchema>;

export const categoryNames: Record<Category, Localized> = {
  diet: { en: 'Diet', ko: '식생활' },
  activity: { en: 'Activity', ko: '신체 활동' },
  sleep: { en: 'Sleep', ko: '수면' },
  stress: { en: 'Stress', ko: '스트레스' },
  substances: { en: 'Drinking and smoking', ko: '음주·흡연' },
};

export const shownCategories = (hideDiet: boolean): Category[] =>
  categories.filter((category) => !hideDiet || category !== 'diet');

/** The checkup results that a category's habits bear on. */
export const relatedIndicators: Record<Category, IndicatorCode[]> = {
  diet: ['GLU', 'HBA1C', 'TCHOL', 'LDL', 'TG', 'SBP', 'DBP', 'BMI', 'WAIST', 'HGB'],
  activity: ['HDL', 'TG', 'GLU', 'HBA1C', 'SBP', 'DBP', 'WAIST'],
  sleep: ['SBP', 'DBP', 'GLU'],
  stress: ['SBP', 'DBP'],
  substances: ['GGT', 'AST', 'ALT', 'TG', 'HDL', 'SBP', 'DBP'],
};

export const levelSchema = z.enum(['good', 'caution', 'risk']);
export type Level = z.infer<typeof levelSchema>;

export const levelNames: Record<Level, Localized> = {
  good: { en: 'Good', ko: '좋음' },
  caution: { en: 'Caution', ko: '주의' },
  risk: { en: 'Risk', ko: '위험' },
};

/** Multiplies first and rounds half up, in integers: 23 of 40 is 58. */
export const questionnaireScore = (sum: number, max: number): number =>
  max > 0 ? Math.floor((200 * sum + max) / (2 * max)) : 0;

export const levelOf = (score: number): Level => (score >= 70 ? 'good' : score >= 40 ? 'caution' : 'risk');

export const responseSchema = z
  .object({
    category: categorySchema,
    version: z.int().min(1),
    /** Each item's points, by its id. */
    answers: z
      .record(z.string().max(40), z.int().min(0).max(10))
      .refine((answers) => Object.keys(answers).length <= 15),
    score: z.int().min(0).max(100),
    level: levelSchema,
    submittedAt: instantSchema,
  })
  .refine(({ score, level }) => level === levelOf(score));
export type Response = z.infer<typeof responseSchema>;

/** Newest first. */
export const responsesIn = (responses: readonly Response[], category: Category): Response[] =>
  responses
    .filter((response) => response.category === category)
    .sort((a, b) => b.submittedAt - a.submittedAt);
