import type { EatenFood } from '@campus/domain/records';
import {
  BASELINE,
  mealTotals,
  peakOf,
  simulateMeal,
  type CurveName,
  type Curves,
} from '@campus/domain/simulator';
import { formatNumber, t } from '@/platform/i18n';

export const curveTitles = (): Record<CurveName, string> => ({
  glucose: t('Blood sugar', '혈당'),
  insulin: t('Insulin', '인슐린'),
  dopamine: t('Dopamine (illustrative)', '도파민(설명용)'),
  craving: t('Craving (illustrative)', '식욕 신호(설명용)'),
});

export function explain(meal: EatenFood[]): Record<CurveName, string> {
  const curves = simulateMeal(meal);
  const { isSlow, isFatty, load } = mealTotals(meal);
  const [glucose, insulin, craving] = [
    peakOf(curves.glucose),
    peakOf(curves.insulin),
    peakOf(curves.craving),
  ];
  const rise = formatNumber(glucose.value - BASELINE);
  const flat = t('With almost no carbohydrate, this stays level.', '탄수화물이 거의 없어서 변화가 없어요.');
  const isFlat = load < 0.3;
  const causes = [
    isSlow && t('Fibre and protein make the peak later.', '식이섬유와 단백질이 최고점을 늦춰요.'),
    isFatty && t('Fat lowers it a little.', '지방이 최고점을 조금 낮춰요.'),
  ];
  return {
    glucose: isFlat
      ? flat
      : [
          t(
            `Rises by ${rise} to a peak at ${glucose.minute} minutes, then dips below where it began.`,
            `${glucose.minute}분에 ${rise}만큼 올라 최고점에 이른 뒤, 처음보다 낮게 내려가요.`,
          ),
          ...causes,
        ]
          .filter(Boolean)
          .join(' '),
    insulin: isFlat
      ? flat
      : t(
          `Follows blood sugar ten minutes behind, peaking at ${insulin.minute} minutes.`,
          `혈당을 10분 늦게 따라가 ${insulin.minute}분에 가장 높아요.`,
        ),
    dopamine:
      peakOf(curves.dopamine).value < 0.5
        ? t('With almost no sugar or fat, this stays level.', '당과 지방이 거의 없어서 변화가 없어요.')
        : t(
            'The reward signal peaks at 15 minutes. More sugar and fat make it higher.',
            '보상 신호는 15분에 가장 높아요. 당과 지방이 많을수록 커져요.',
          ),
    craving: isFlat
      ? flat
      : t(
          `Builds while blood sugar is below its start, most at about ${craving.minute} minutes.`,
          `혈당이 처음보다 낮은 동안 커지고, ${craving.minute}분쯤 가장 강해요.`,
        ),
  };
}

export function differenceIn(curve: CurveName, first: Curves, second: Curves, swappedIn: string): string {
  const change = Math.round(peakOf(second[curve]).value) - Math.round(peakOf(first[curve]).value);
  const amount = formatNumber(Math.abs(change));
  if (change === 0)
    return t(`With ${swappedIn}, the peak is about the same.`, `${swappedIn} 쪽도 최고점이 거의 같아요.`);
  return change < 0
    ? t(`With ${swappedIn}, the peak is ${amount} lower.`, `${swappedIn} 쪽의 최고점이 ${amount} 낮아요.`)
    : t(`With ${swappedIn}, the peak is ${amount} higher.`, `${swappedIn} 쪽의 최고점이 ${amount} 높아요.`);
}
