import type { ReactElement } from 'react';
import { LessonsCard } from '@/features/lessons';
import { MissionsCard } from '@/features/missions';
import { BalanceFigure } from '@/features/points';
import { t } from '@/platform/i18n';
import { Card, ListRow, Screen } from '@/ui';

export default function CampusScreen(): ReactElement {
  return (
    <Screen title={t('Campus', '캠퍼스')}>
      <Card>
        <BalanceFigure />
        <ListRow
          icon="ticket"
          title={t('Coupons', '쿠폰')}
          detail={t('Spend points at campus stores', '교내 매장에서 포인트 사용')}
          href="/coupons"
        />
        <ListRow icon="coins" title={t('Points history', '포인트 내역')} href="/points" />
      </Card>
      <MissionsCard />
      <LessonsCard />
    </Screen>
  );
}
