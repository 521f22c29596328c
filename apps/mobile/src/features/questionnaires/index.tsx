import { responses } from '@campus/contract/questionnaires';
import {
  categoryNames,
  levelNames,
  responsesIn,
  shownCategories,
  type Category,
  type Response,
} from '@campus/domain/questionnaires';
import type { ReactElement } from 'react';
import { usePreferences } from '@/features/accounts';
import { useRows, type Live } from '@/platform/data';
import { formatWhen, said, t } from '@/platform/i18n';
import { Badge, Caption, Card, ListRow, ProgressBar } from '@/ui';

export function useResponses(): Live<Response[]> {
  const { data, isLoading } = useRows(responses);
  return { data: data.map((row) => row.data), isLoading };
}

export const LevelBadge = ({ response }: { response: Response | undefined }): ReactElement => (
  <Badge
    tone={response?.level}
    label={response ? said(levelNames[response.level]) : t('Not taken', '미응답')}
  />
);

export function useNextQuestionnaire(): Category | undefined {
  const { data, isLoading } = useResponses();
  const shown = shownCategories(usePreferences().hideWeightAndDiet);
  return isLoading ? undefined : shown.find((category) => responsesIn(data, category).length === 0);
}

export function QuestionnairesCard(): ReactElement {
  const { data } = useResponses();
  const latest = shownCategories(usePreferences().hideWeightAndDiet).map((category) => ({
    category,
    response: responsesIn(data, category)[0],
  }));
  const done = latest.filter(({ response }) => response).length;
  const progress = t(`${done} of ${latest.length} answered`, `${latest.length}개 중 ${done}개 완료`);
  return (
    <Card title={t('Questionnaires', '설문')} action={<Caption>{progress}</Caption>}>
      <ProgressBar label={progress} percent={(100 * done) / latest.length} />
      {latest.map(({ category, response }) => (
        <ListRow
          key={category}
          title={said(categoryNames[category])}
          detail={response ? formatWhen(response.submittedAt) : t('About two minutes', '약 2분')}
          href={`/questionnaires/${category}`}
        >
          <LevelBadge response={response} />
        </ListRow>
      ))}
      {done > 0 && <ListRow icon="clipboardList" title={t('Your report', '내 리포트')} href="/report" />}
    </Card>
  );
}
