import {
  driftsOf,
  estimatedGfr,
  flagOf,
  historyOf,
  metabolicSigns,
  shownIndicators,
  type Checkup,
} from '@campus/domain/checkups';
import { yearOf } from '@campus/domain/time';
import type { ReactElement } from 'react';
import { usePreferences, useProfile } from '@/features/accounts';
import { t } from '@/platform/i18n';
import { Caption, Card, ListRow } from '@/ui';
import { formatValue, nameOf, useLens } from './lens';

/** What the checkups say together. It describes, and never diagnoses. */
export function Overview({ checkups }: { checkups: Checkup[] }): ReactElement | null {
  const lens = useLens();
  const profile = useProfile();
  const { hideWeightAndDiet } = usePreferences();
  const codes = shownIndicators(hideWeightAndDiet);
  const date = checkups.at(-1)?.date;
  if (!date) return null;
  const ofDate = checkups.filter((checkup) => checkup.date === date);
  const latest = {
    date,
    values: Object.assign({}, ...ofDate.map(({ values }) => values)) as Checkup['values'],
    fastingUnknown: historyOf(ofDate, 'GLU').at(-1)?.fastingUnknown,
  };

  const crossed = (isOutNow: boolean): string =>
    codes
      .filter((code) => {
        const [now, before] = historyOf(checkups, code)
          .filter(({ fastingUnknown }) => !fastingUnknown)
          .reverse();
        return (
          now?.date === date &&
          before &&
          Boolean(flagOf(lens, code, now.value)) === isOutNow &&
          Boolean(flagOf(lens, code, before.value)) !== isOutNow
        );
      })
      .map((code) => nameOf(code))
      .join(', ');
  const [left, returned] = [crossed(true), crossed(false)];
  const signs = metabolicSigns(latest, lens.sex);
  const gfr =
    latest.values.CREAT && !latest.values.EGFR && profile
      ? estimatedGfr(latest.values.CREAT, yearOf(date) - profile.birthYear, lens.sex)
      : undefined;
  const signsText = {
    met: t(
      `${signs.met} of the 5 signs of metabolic syndrome are present. Three or more are worth discussing with a clinician.`,
      `대사증후군의 다섯 가지 지표 중 ${signs.met}개에 해당해요. 세 개 이상이면 진료 때 상의해 보세요.`,
    ),
    notMet: t(
      'Fewer than three of the five signs of metabolic syndrome are present.',
      '대사증후군의 다섯 가지 지표 중 해당하는 것이 세 개 미만이에요.',
    ),
    unknown: t(
      'Too few values to tell whether the signs of metabolic syndrome are present.',
      '대사증후군 지표를 판단하기에는 수치가 부족해요.',
    ),
  }[signs.verdict];

  return (
    <Card title={t('Overview', '한눈에 보기')}>
      {left ? (
        <ListRow
          icon="circleAlert"
          color="caution"
          title={t('Out of range since last time', '지난번 이후 범위를 벗어났어요')}
          detail={left}
        />
      ) : null}
      {returned ? (
        <ListRow icon="check" title={t('Back in range', '범위 안으로 돌아왔어요')} detail={returned} />
      ) : null}
      {checkups.length > 1 && !left && !returned && (
        <ListRow
          icon="check"
          title={t('Nothing crossed a limit since last time', '지난번 이후 새로 기준을 넘은 항목이 없어요')}
        />
      )}
      {driftsOf(checkups, lens)
        .filter(({ code }) => codes.includes(code))
        .map(({ code, rising, checkups: count }) => (
          <ListRow
            key={code}
            icon="chartLine"
            color="muted"
            title={nameOf(code)}
            href={`/checkups/indicators/${code}`}
            detail={
              rising
                ? t(
                    `Still in range, but rising over ${count} checkups`,
                    `범위 안이지만 ${count}회 검진에 걸쳐 오르고 있어요`,
                  )
                : t(
                    `Still in range, but falling over ${count} checkups`,
                    `범위 안이지만 ${count}회 검진에 걸쳐 내려가고 있어요`,
                  )
            }
          />
        ))}
      {!hideWeightAndDiet && (
        <ListRow
          icon="activity"
          color={signs.verdict === 'met' ? 'caution' : 'action'}
          title={t('Waist, pressure, sugar and lipids together', '허리둘레, 혈압, 혈당, 지질을 함께 보면')}
          detail={signsText}
        />
      )}
      {gfr !== undefined && (
        <ListRow
          icon="droplet"
          title={t('Kidney filtration, estimated from creatinine', '크레아티닌으로 추정한 신장 여과율')}
          detail={`${formatValue(lens, 'EGFR', gfr)}, ${flagOf(lens, 'EGFR', gfr) ? t('below range', '참고 범위보다 낮아요') : t('in range', '참고 범위 안이에요')}`}
        />
      )}
      <Caption>
        {t('This describes your numbers. It is not a diagnosis.', '수치를 설명할 뿐 진단은 아니에요.')}
      </Caption>
    </Card>
  );
}
