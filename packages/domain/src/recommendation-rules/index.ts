import { indicators } from '../checkups/index.ts';
import { categories, categoryNames, levelNames, type Category, type Level } from '../questionnaires/index.ts';
import type { Facts, Recommendation } from '../recommendations/index.ts';
import type { Localized } from '../text/index.ts';
import { actions, mentionIt, type Action, type Cue } from './actions.ts';

export { actions };

const [FEWEST, MOST] = [3, 5];

const atLevel = ({ shared }: Facts, level: Level): Category[] =>
  categories.filter((category) => shared.levels[category] === level);

/** Risk categories first, then flagged indicators, caution categories, the member's interest and general habits. */
export function recommendByRules(facts: Facts, variant = 0): Recommendation[] {
  const chosen: Recommendation[] = [];
  const isAllowed = ({ category, title }: Action): boolean =>
    !(facts.hidesDiet && category === 'diet') && !chosen.some((one) => one.title === title);
  function offer(fitting: Action[], reason: Localized): void {
    const open = fitting.filter(isAllowed);
    const action = open[variant % open.length];
    if (action && chosen.length < MOST)
      chosen.push({ title: action.title, category: action.category, reason, byAi: false });
  }
  const cuedBy = (cue: Cue): Action[] => actions.filter(({ cues }) => cues.includes(cue));
  function offerFor(level: Level): void {
    for (const category of atLevel(facts, level)) {
      const [name, levelName] = [categoryNames[category], levelNames[level]];
      offer(
        actions.filter((action) => action.category === category),
        {
          en: `Your answers on ${name.en.toLowerCase()} are at the ${levelName.en.toLowerCase()} level.`,
          ko: `${name.ko} 설문 결과가 ‘${levelName.ko}’ 단계예요.`,
        },
      );
    }
  }

  offerFor('risk');
  for (const { code, direction } of facts.shared.flaggedIndicators) {
    const fitting = cuedBy(`${code}:${direction}`);
    const isWeight = direction === 'high' && (code === 'BMI' || code === 'WAIST');
    const { name } = indicators[code];
    if (isWeight && facts.mustNotLoseWeight) continue;
    offer(fitting.length > 0 ? fitting : [mentionIt], {
      en: `${name.en} was ${direction === 'high' ? 'above' : 'below'} range when it was last checked.`,
      ko: `최근 검진에서 ${name.ko} 수치가 참고 범위보다 ${direction === 'high' ? '높았어요' : '낮았어요'}.`,
    });
  }
  offerFor('caution');
  if (facts.interest)
    offer(cuedBy(facts.interest), {
      en: 'It fits the interest that you chose.',
      ko: '선택한 관심 분야에 맞는 습관이에요.',
    });
  for (let missing = FEWEST - chosen.length; missing > 0; missing--)
    offer(cuedBy('general'), {
      en: 'A habit that helps almost everyone.',
      ko: '거의 모든 사람에게 도움이 되는 습관이에요.',
    });
  return chosen;
}

/** The product gives no such advice, whoever wrote it. */
const NEVER_ADVISED = [
  /\b(los(e|ing)|shed|drop|reduc|lower|cut|trim)\w*\b.{0,20}\b(weight|kg|kilos?|pounds|bmi|waist|body fat)\b/i,
  /weight.?(loss|reduction)|\bslim|calori|kcal|감량|살을? ?빼|(체중|몸무게|뱃살|체지방).{0,8}(줄|감소|빼)|칼로리|열량|다이어트/i,
  /\bdos(e|es|age)\b|medicat|medicine|\bpills?\b|\btablets?\b|\d ?(mg|mcg|iu)\b|복용|투약|투여/i,
];
const ABOUT_WEIGHT = /\bweigh|\bbmi\b|\bwaist|overweight|obes|체중|몸무게|체질량|허리둘레|비만/i;

function isFitToShow({ title, reason, category }: Recommendation, { hidesDiet }: Facts): boolean {
  const text = [title.en, title.ko, reason.en, reason.ko].join('\n');
  const isHidden = hidesDiet && (category === 'diet' || ABOUT_WEIGHT.test(text));
  return !isHidden && !NEVER_ADVISED.some((pattern) => pattern.test(text));
}

/** An AI's items, made safe and complete: every risk category is there and comes first, and there are three to five. */
export function completeAiItems(items: Recommendation[], facts: Facts): Recommendation[] {
  const safe = items.filter((item) => isFitToShow(item, facts));
  const rules = recommendByRules(facts);
  const forRisks = atLevel(facts, 'risk').flatMap(
    (risk) => [...safe, ...rules].find(({ category }) => category === risk) ?? [],
  );
  const list = [...new Set([...forRisks, ...safe])].slice(0, MOST);
  return list.length >= FEWEST ? list : [...new Set([...list, ...rules])].slice(0, FEWEST);
}
