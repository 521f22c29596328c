import { interestGroups, type InterestGroup } from '@campus/domain/accounts';
import { LESSON_IMAGE_PATH, type AuthoredLesson } from '@campus/domain/lessons';
import { activity } from './activity.ts';
import { both, type StarterLesson } from './authoring.ts';
import { bloodPressure } from './blood-pressure.ts';
import { bloodSugar } from './blood-sugar.ts';
import { pictures } from './pictures.ts';
import { framed } from './shapes.ts';
import { sleepStress } from './sleep-stress.ts';
import { weight } from './weight.ts';

/**
 * A purge forgets which lessons an address was paid for. So the whole library pays less than the records of
 * the days that a deletion takes, and starting again is a loss.
 */
const STARTER_POINTS = 5;
const byGroup: Record<InterestGroup, StarterLesson[]> = {
  weight,
  bloodPressure,
  bloodSugar,
  sleepStress,
  activity,
};

/** Ids follow a lesson's place in its group and completions refer to them, so add new lessons at the end. */
const idOf = (group: InterestGroup, index: number): string => `starter-${group}-${index + 1}`;

export const starterLessons: { id: string; lesson: AuthoredLesson }[] = interestGroups.flatMap((group) =>
  byGroup[group].map((lesson, index) => {
    const id = idOf(group, index);
    // It says nothing that the text does not, so it has no description, and is left out offline.
    const picture = `![](${LESSON_IMAGE_PATH}${id})\n\n`;
    const body = both(picture + lesson.body.en, picture + lesson.body.ko);
    return { id, lesson: { ...lesson, body, interestGroups: [group], points: STARTER_POINTS } };
  }),
);

/** SVG, by the id of its lesson. */
export const starterPictures = new Map(
  interestGroups.flatMap((group) =>
    pictures[group].map((parts, index) => [idOf(group, index), framed(parts)]),
  ),
);
