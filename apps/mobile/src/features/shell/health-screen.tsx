import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CheckupsCard, useCheckups } from '@/features/checkups';
import { QuestionnairesCard, useNextQuestionnaire, useResponses } from '@/features/questionnaires';
import { t } from '@/platform/i18n';
import { Button, Card, LARGE_TEXT, ListRow, Screen, useTextScale } from '@/ui';

export default function HealthScreen(): ReactElement {
  const next = useNextQuestionnaire();
  const loading = [useCheckups(), useResponses()].some(({ isLoading }) => isLoading);
  const softHyphen = useTextScale() < LARGE_TEXT ? '' : '\u00AD';
  return (
    <Screen
      title={t('Health', '건강')}
      loading={loading}
      footer={
        next && (
          <Button
            icon="clipboardList"
            label={t('Next questionnaire', '다음 설문 하기')}
            onPress={() => router.push(`/questionnaires/${next}`)}
          />
        )
      }
    >
      <CheckupsCard />
      <QuestionnairesCard />
      <Card>
        <ListRow
          icon="sparkles"
          title={t(`Recommen${softHyphen}dations`, '추천')}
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
