import * as z from 'zod';
import type { InterestGroup, Profile } from '../accounts/index.ts';
import {
  bmiOf,
  flaggedIndicators,
  historyOf,
  indicatorCodes,
  shownIndicators,
  type CheckupResult,
  type Lens,
} from '../checkups/index.ts';
import {
  categorySchema,
  levelSchema,
  responsesIn,
  shownCategories,
  type Response,
} from '../questionnaires/index.ts';

export const recommendationSchema = z.object({
  title: z.object({ en: z.string(), ko: z.string() }),
  reason: z.object({ en: z.string(), ko: z.string() }),
  category: z.enum([...categorySchema.options, 'checkup']),
  byAi: z.boolean(),
});
export type Recommendation = z.infer<typeof recommendationSchema>;

/** All that an AI is ever told. */
export const sharedFactsSchema = z.object({
  ageBand: z.string(),
  flaggedIndicators: z.array(z.object({ code: z.enum(indicatorCodes), direction: z.enum(['high', 'low']) })),
  levels: z.partialRecord(categorySchema, levelSchema),
});
export type SharedFacts = z.infer<typeof sharedFactsSchema>;

export interface Facts {
  shared: SharedFacts;
  interest?: InterestGroup;
  hidesDiet: boolean;
  /** Under 18, or a BMI under 18.5 by a checkup or the latest weight. */
  mustNotLoseWeight: boolean;
}

export interface MemberData {
  profile: Profile;
  hidesDiet: boolean;
  checkups: CheckupResult[];
  lens: Lens;
  responses: Response[];
  latestWeightKg: number | undefined;
  year: number;
}

export function factsOf({
  profile,
  hidesDiet,
  checkups,
  lens,
  responses,
  latestWeightKg,
  year,
}: MemberData): Facts {
  // Only the year of birth is known, so this is the youngest that the member can be.
  const age = year - profile.birthYear - 1;
  const decade = Math.floor((age + 1) / 10) * 10;
  const bmis = [
    historyOf(checkups, 'BMI').at(-1)?.value,
    latestWeightKg && bmiOf(latestWeightKg, profile.heightCm),
  ];
  const levels = shownCategories(hidesDiet).flatMap((category) =>
    responsesIn(responses, category)
      .slice(0, 1)
      .map(({ level }) => [category, level] as const),
  );
  return {
    shared: {
      ageBand: age < 18 ? '18 or under' : decade < 30 ? '18-29' : `${decade}-${decade + 9}`,
      flaggedIndicators: flaggedIndicators(checkups, lens).filter(({ code }) =>
        shownIndicators(hidesDiet).includes(code),
      ),
      levels: Object.fromEntries(levels),
    },
    interest: profile.interestGroup,
    hidesDiet,
    mustNotLoseWeight: age < 18 || bmis.some((bmi) => bmi !== undefined && bmi < 18.5),
  };
}
