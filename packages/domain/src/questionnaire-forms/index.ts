import { levelOf, questionnaireScore, type Category, type Response } from '../questionnaires/index.ts';
import type { Localized } from '../text/index.ts';
import type { Instant } from '../time/index.ts';
import { activity } from './activity.ts';
import { diet } from './diet.ts';
import { both, type Form, type Item } from './form.ts';
import { sleep } from './sleep.ts';
import { stress } from './stress.ts';
import { substances } from './substances.ts';

export const forms: Record<Category, Form> = { diet, activity, sleep, stress, substances };

/** Undefined until every item is answered. */
export function scoreResponse(
  category: Category,
  given: Response['answers'],
  submittedAt: Instant,
): Response | undefined {
  const { version, items } = forms[category];
  if (items.some(({ id, options }) => !options[given[id] ?? -1])) return undefined;
  const answers = Object.fromEntries(items.map(({ id }) => [id, given[id] ?? 0]));
  const score = questionnaireScore(
    Object.values(answers).reduce((sum, points) => sum + points, 0),
    items.reduce((sum, { options }) => sum + options.length - 1, 0),
  );
  return { category, version, answers, score, level: levelOf(score), submittedAt };
}

/** Up to three of the answers that lost the most points. */
export function costliestAnswers({
  category,
  version,
  answers,
}: Response): { item: Item; answer: Localized }[] {
  if (version !== forms[category].version) return [];
  return forms[category].items
    .map((item) => ({
      item,
      answer: item.options[answers[item.id] ?? -1],
      lost: item.options.length - 1 - (answers[item.id] ?? 0),
    }))
    .sort((a, b) => b.lost - a.lost)
    .flatMap(({ item, answer, lost }) => (answer && lost > 0 ? [{ item, answer }] : []))
    .slice(0, 3);
}

/** Answers that need a word of their own, whatever the total. */
export function concernsOf({ category, answers }: Response): Localized[] {
  if (category !== 'substances') return [];
  return [
    ...(answers.smoking === 0
      ? [
          both(
            'Smoking every day matters whatever your score. Stopping is the largest single gain there is, and help is available.|점수와 관계없이 매일 흡연은 중요한 문제예요. 금연은 건강에 가장 큰 도움이 되고, 지원도 받을 수 있어요.',
          ),
        ]
      : []),
    ...(answers.heavy === 0 || answers.weekly === 0
      ? [
          both(
            'Regular heavy drinking matters whatever your score. A confidential talk is a good place to start.|점수와 관계없이 잦은 과음은 중요한 문제예요. 비밀이 보장되는 상담부터 시작해 보세요.',
          ),
        ]
      : []),
  ];
}
