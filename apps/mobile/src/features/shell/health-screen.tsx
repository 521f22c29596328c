import type { ReactElement } from 'react';
import { CheckupsCard } from '@/features/checkups';
import { QuestionnairesCard } from '@/features/questionnaires';
import { t } from '@/platform/i18n';
import { Card, ListRow, Screen } from '@/ui';

export default function HealthScreen(): ReactElement {
  return (
    <Screen title={t('Health', '건강')}>
      <CheckupsCard />
      <QuestionnairesCard />
      <Card>
        <ListRow
          icon="sparkles"
          title={t('Recommendations', '추천')}
          detail={t('What would help you most now', '지금 가장 도움이 되는 것')}
          href="/recommendations"
        />
        <ListRow
          icon="fileText"
          title={t('Doctor’s summary', '진료용 요약')}
          detail={t('A page to print or share', '인쇄하거나 공유할 수 있는 문서')}
          href="/summary"
        />
      </Card>
    </Screen>
  );
}
