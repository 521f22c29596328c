import * as z from 'zod';
import { instantSchema, MINUTE, type Instant } from '../time/index.ts';

export const measurementTypes = ['weight', 'bp', 'glucose', 'medication', 'diet', 'activity'] as const;
export type MeasurementType = (typeof measurementTypes)[number];

/** Inclusive, in kg, mmHg, mg/dL and minutes. */
export const measurementLimits = {
  weight: { min: 20, max: 300 },
  systolic: { min: 60, max: 260 },
  diastolic: { min: 30, max: 160 },
  glucose: { min: 20, max: 600 },
  minutes: { min: 1, max: 600 },
} as const;

export const NOTE_MAX_LENGTH = 2000;
const CLOCK_LEEWAY = 5 * MINUTE;

export const glucoseContextSchema = z.enum(['fasting', 'postMeal', 'none']);
export type GlucoseContext = z.infer<typeof glucoseContextSchema>;

const within = ({ min, max }: { min: number; max: number }): z.ZodNumber => z.number().min(min).max(max);
const label = z.string().trim().min(1).max(200);
const grams = z.number().min(0).max(10_000);

/** A food with the nutrients per portion that it had when it was eaten, so catalogue edits leave history alone. */
export const eatenFoodSchema = z.object({
  food: z.object({
    id: z.string().max(120),
    name: label,
    nameKo: label.optional(),
    category: z.enum(['main', 'side', 'drink']),
    portionG: grams,
    carbsG: grams,
    sugarG: grams,
    fiberG: grams,
    proteinG: grams,
    fatG: grams,
    gi: z.int().min(0).max(150),
  }),
  portions: z.number().positive().max(20),
});
export type EatenFood = z.infer<typeof eatenFoodSchema>;

const common = {
  takenAt: instantSchema,
  /** When the member entered it on a device. Imported records have none and earn no points. */
  loggedAt: instantSchema.optional(),
  importId: z.string().max(120).optional(),
  note: z.string().max(NOTE_MAX_LENGTH).optional(),
};

/** Values are always in kg, mmHg and mg/dL, unrounded. */
export const measurementSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('weight'), ...common, value1: within(measurementLimits.weight) }),
  z
    .object({
      type: z.literal('bp'),
      ...common,
      value1: within(measurementLimits.systolic),
      value2: within(measurementLimits.diastolic),
    })
    .refine((reading) => reading.value1 > reading.value2, {
      path: ['value2'],
      message: 'Diastolic must be lower than systolic',
    }),
  z.object({
    type: z.literal('glucose'),
    ...common,
    value1: within(measurementLimits.glucose),
    context: glucoseContextSchema,
  }),
  z.object({
    type: z.literal('medication'),
    ...common,
    name: label,
    dose: label.optional(),
    status: z.enum(['taken', 'skipped']),
    scheduleId: z.string().max(120).optional(),
  }),
  z
    .object({
      type: z.literal('diet'),
      ...common,
      meal: z.enum(['breakfast', 'lunch', 'dinner', 'snack']),
      foods: z.array(eatenFoodSchema).max(30),
    })
    .refine((meal) => meal.foods.length > 0 || Boolean(meal.note?.trim()), {
      path: ['foods'],
      message: 'Add a food or describe the meal',
    }),
  z.object({
    type: z.literal('activity'),
    ...common,
    minutes: within(measurementLimits.minutes).int(),
    name: label.optional(),
    intensity: z.enum(['light', 'moderate', 'vigorous']).optional(),
  }),
]);
export type Measurement = z.infer<typeof measurementSchema>;
export type MeasurementOf<Type extends MeasurementType> = Extract<Measurement, { type: Type }>;

export const isInFuture = (takenAt: Instant, now: Instant): boolean => takenAt > now + CLOCK_LEEWAY;

/** The meal that is usually eaten at a time of day (`HH:MM`). */
export function usualMeal(time: string): MeasurementOf<'diet'>['meal'] {
  if (time >= '05:00' && time < '10:30') return 'breakfast';
  if (time >= '11:00' && time < '14:30') return 'lunch';
  return time >= '17:00' && time < '21:00' ? 'dinner' : 'snack';
}
