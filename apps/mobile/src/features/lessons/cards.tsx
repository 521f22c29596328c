import type { Row } from '@campus/contract';
import { lessonCompletions, lessons } from '@campus/contract/lessons';
import { lessonOfTheDay, type Lesson } from '@campus/domain/lessons';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { interestNames, usePreferences, useProfile } from '@/features/accounts';
import { useRows, useToday } from '@/platform/data';
import { said, t } from '@/platform/i18n';
import { Badge, Button, Card, ListRow, Text } from '@/ui';

export function useLessons(): { all: Row<Lesson>[]; done: Set<string>; isLoading: boolean } {
  const { hideWeightAndDiet } = usePreferences();
  const { data, isLoading } = useRows(lessons);
  const completions = useRows(lessonCompletions);
  return {
    all: data.filter(
      (row) => !hideWeightAndDiet || row.data.interestGroups.some((group) => group !== 'weight'),
    ),
    done: new Set(completions.data.map(({ id }) => id)),
    isLoading: isLoading || completions.isLoading,
  };
}

export const LessonRow = ({
  row: { id, data },
  isDone,
}: {
  row: Row<Lesson>;
  isDone: boolean;
}): ReactElement => (
  <ListRow
    icon={isDone ? 'check' : 'bookOpen'}
    title={said(data.title)}
    detail={data.interestGroups.map((group) => interestNames()[group]).join(', ')}
    href={{ pathname: '/lessons/[id]', params: { id } }}
  >
    <Badge tone={isDone ? 'neutral' : 'good'} label={isDone ? t('Done', '완료') : `+${data.points}`} />
  </ListRow>
);

function useLessonOfTheDay(): Row<Lesson> | undefined {
  const { all, done } = useLessons();
  return lessonOfTheDay(all, done, useProfile()?.interestGroup, useToday());
}

export function LessonOfTheDay(): ReactElement | null {
  const lesson = useLessonOfTheDay();
  return lesson ? (
    <Card title={t('Lesson of the day', '오늘의 학습')}>
      <LessonRow row={lesson} isDone={false} />
    </Card>
  ) : null;
}

export function LessonsCard(): ReactElement {
  const lesson = useLessonOfTheDay();
  return (
    <Card
      title={t('Lessons', '학습')}
      action={
        <Button kind="plain" label={t('All lessons', '전체 학습')} onPress={() => router.push('/lessons')} />
      }
    >
      {lesson ? (
        <LessonRow row={lesson} isDone={false} />
      ) : (
        <Text color="muted">
          {t('No new lessons. They will show here.', '새 학습이 없어요. 올라오면 여기에 표시돼요.')}
        </Text>
      )}
    </Card>
  );
}
