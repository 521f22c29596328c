import type { InterestGroup } from '@campus/domain/accounts';
import { useState, type ReactElement } from 'react';
import { interestNames, usePreferences, useProfile } from '@/features/accounts';
import { t } from '@/platform/i18n';
import { Card, Chips, EmptyState, optionsOf, Screen } from '@/ui';
import { LessonRow, useLessons } from './cards';

export default function LessonsScreen(): ReactElement {
  const { all, done, isLoading } = useLessons();
  const { hideWeightAndDiet } = usePreferences();
  const options = optionsOf({ ...interestNames(), all: t('All', '전체') }).filter(
    ({ value }) => !hideWeightAndDiet || value !== 'weight',
  );
  const interest = useProfile()?.interestGroup;
  const [group, setGroup] = useState<InterestGroup | 'all'>(
    options.find(({ value }) => value === interest)?.value ?? 'all',
  );
  const shown = all.filter(({ data }) => group === 'all' || data.interestGroups.includes(group));
  return (
    <Screen title={t('Lessons', '학습')} parent="/campus" loading={isLoading}>
      <Chips
        bare
        label={t('Interest group', '관심 분야')}
        options={options}
        value={group}
        onChange={setGroup}
      />
      <Card>
        {shown.map((row) => (
          <LessonRow key={row.id} row={row} isDone={done.has(row.id)} />
        ))}
        {shown.length === 0 && (
          <EmptyState
            icon="bookOpen"
            title={
              all.length === 0
                ? t('No lessons yet – check back soon', '아직 학습이 없어요. 곧 다시 확인해 주세요')
                : t('No lessons here yet – try another group', '아직 학습이 없어요. 다른 분야를 골라 보세요')
            }
          />
        )}
      </Card>
    </Screen>
  );
}
