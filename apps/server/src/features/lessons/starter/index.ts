import { interestGroups, type InterestGroup } from '@campus/domain/accounts';
import type { AuthoredLesson } from '@campus/domain/lessons';
import { activity } from './activity.ts';
import type { StarterLesson } from './authoring.ts';
import { bloodPressure } from './blood-pressure.ts';
import { bloodSugar } from './blood-sugar.ts';
import { sleepStress } from './sleep-stress.ts';
import { weight } from './weight.ts';

const STARTER_POINTS = 10;
const byGroup: Record<InterestGroup, StarterLesson[]> = {
  weight,
  bloodPressure,
  bloodSugar,
  sleepStress,
  activity,
};

/** Ids follow a lesson's place in its group and completions refer to them, so add new lessons at the end. */
export const starterLessons: { id: string; lesson: AuthoredLesson }[] = interestGroups.flatMap((group) =>
  byGroup[group].map((lesson, index) => ({
    id: `starter-${group}-${index + 1}`,
    lesson: { ...lesson, interestGroups: [group], points: STARTER_POINTS },
  })),
);
