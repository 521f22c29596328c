import { flagOf, historyOf, shownIndicators } from '@campus/domain/checkups';
import type { ReactElement } from 'react';
import { usePreferences } from '@/features/accounts';
import { formatWhen, t } from '@/platform/i18n';
import { Card, ListRow } from '@/ui';
import { IndicatorRow, useCheckups, useLens } from './lens';

export function CheckupsCard(): ReactElement {
  const lens = useLens();
  const { data: all } = useCheckups();
  const latest = all.at(-1);
  const flagged = shownIndicators(usePreferences().hideWeightAndDiet).flatMap((code) => {
    const [last, before] = historyOf(all, code).reverse();
    return last && flagOf(lens, code, last.value) ? [{ code, latest: last, before }] : [];
  });
  const date = latest && formatWhen(latest.date);
  return (
    <Card title={t('Checkups', '건강검진')}>
      <ListRow
        icon="stethoscope"
        title={t('Checkup history', '검진 기록')}
        detail={
          date
            ? t(`Latest: ${date}`, `최근 검진: ${date}`)
            : t('No checkups yet – link or add one', '아직 검진 기록이 없어요. 연동하거나 추가해 보세요')
        }
        href="/checkups"
      />
      {flagged.slice(0, 4).map((row) => (
        <IndicatorRow key={row.code} {...row} />
      ))}
    </Card>
  );
}
