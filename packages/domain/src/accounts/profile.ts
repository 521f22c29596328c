import * as z from 'zod';
import { languageSchema, type Localized } from '../text/index.ts';

export const interestGroups = ['weight', 'bloodPressure', 'bloodSugar', 'sleepStress', 'activity'] as const;
export const interestGroupSchema = z.enum(interestGroups);
export type InterestGroup = z.infer<typeof interestGroupSchema>;

export const interestNames: Record<InterestGroup, Localized> = {
  weight: { en: 'Weight', ko: '체중' },
  bloodPressure: { en: 'Blood pressure', ko: '혈압' },
  bloodSugar: { en: 'Blood sugar', ko: '혈당' },
  sleepStress: { en: 'Sleep and stress', ko: '수면과 스트레스' },
  activity: { en: 'Activity', ko: '신체 활동' },
};

export const sexSchema = z.enum(['female', 'male', 'unspecified']);
export type Sex = z.infer<typeof sexSchema>;

export const profileLimits = { birthYear: { min: 1900 }, heightCm: { min: 50, max: 250 } } as const;

export const profileSchema = z.object({
  birthYear: z.int().min(profileLimits.birthYear.min).max(9999),
  sex: sexSchema,
  heightCm: z.number().min(profileLimits.heightCm.min).max(profileLimits.heightCm.max),
  interestGroup: interestGroupSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const preferencesSchema = z.object({
  weightUnit: z.enum(['kg', 'lb']),
  glucoseUnit: z.enum(['mg/dL', 'mmol/L']),
  /** Absent means the device's language. */
  language: languageSchema.optional(),
  hideWeightAndDiet: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const defaultPreferences: Preferences = {
  weightUnit: 'kg',
  glucoseUnit: 'mg/dL',
  hideWeightAndDiet: false,
};
