import type { ReactElement } from 'react';
import { CouponsRow } from '@/features/coupons';
import { LessonsCard, useLessons } from '@/features/lessons';
import { MissionsCard, useMissions } from '@/features/missions';
import { BalanceFigure } from '@/features/points';
import { useSync, useSyncState } from '@/platform/data';
import { t } from '@/platform/i18n';
import { Card, ListRow, Screen } from '@/ui';

export default function CampusScreen(): ReactElement {
  const { status, online } = useSync();
  const awaitsFirstReply = useSyncState(({ cursor }) => cursor === null) && online && !status.problem;
  const isReading = [useMissions(), useLessons()].some(({ isLoading }) => isLoading);
  return (
    <Screen title={t('Campus', '캠퍼스')} loading={awaitsFirstReply || isReading}>
      <Card>
        <BalanceFigure />
        <CouponsRow />
        <ListRow icon="coins" title={t('Points history', '포인트 내역')} href="/points" />
      </Card>
      <MissionsCard />
      <LessonsCard />
    </Screen>
  );
}
