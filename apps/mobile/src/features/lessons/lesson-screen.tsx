import { completeLesson, lessonCompletions, lessons } from '@campus/contract/lessons';
import { lessonPage } from '@campus/domain/lesson-page';
import { lessonLimits, type Lesson } from '@campus/domain/lessons';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useDraft, useOnline, useRow, useServerAction } from '@/platform/data';
import { formatPoints, language, said, t } from '@/platform/i18n';
import { serverOrigin } from '@/platform/network';
import { Button, EmptyState, Failure, Notice, RadioList, Screen, Sheet, TextField, useColors } from '@/ui';
import { HtmlPage } from '@/ui/html-page';

function ActivitySheet({
  id,
  activity,
  onClose,
}: {
  id: string;
  activity: Lesson['activity'];
  onClose: () => void;
}): ReactElement {
  const online = useOnline();
  const draft = useDraft<{ answerIndex?: number; reflection?: string }>(`lesson:${id}`, {});
  const [explanation, setExplanation] = useState<string>();
  const sending = useServerAction(
    async (api) => {
      const result = await api(completeLesson, { params: { id }, body: draft.value });
      if (!result.completed) return setExplanation(said(result.explanation));
      draft.clear();
      onClose();
    },
    { answer_needed: t('Give an answer first.', '먼저 답해 주세요.') },
  );
  const footer = (
    <>
      <Notice
        tone="caution"
        title={t('Not quite – try again', '아쉬워요. 다시 골라 보세요')}
        text={explanation}
      />
      <Failure text={sending.error} />
      <Button
        label={
          online
            ? t('Complete the lesson', '학습 완료')
            : t('You’re offline. Your answer is kept.', '오프라인이에요. 답은 보관돼요.')
        }
        disabled={!online}
        busy={sending.busy}
        onPress={sending.run}
      />
    </>
  );
  return (
    <Sheet
      title={activity.type === 'quiz' ? t('Quiz', '퀴즈') : t('Reflect', '생각해 보기')}
      onClose={onClose}
      footer={footer}
    >
      {activity.type === 'quiz' ? (
        <RadioList
          label={said(activity.question)}
          options={activity.options.map((option, value) => ({ value, label: said(option) }))}
          value={draft.value.answerIndex}
          onChange={(answerIndex) => {
            setExplanation(undefined);
            draft.setValue({ answerIndex });
          }}
        />
      ) : (
        !draft.isLoading && (
          <TextField
            multiline
            autoFocus
            label={said(activity.question)}
            hint={t('Only you can read this.', '나만 볼 수 있어요.')}
            maxLength={lessonLimits.reflection}
            value={draft.value.reflection ?? ''}
            onChange={(reflection) => draft.setValue({ reflection })}
          />
        )
      )}
    </Sheet>
  );
}

export default function LessonScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: lesson, isLoading } = useRow(lessons, id);
  const completion = useRow(lessonCompletions, id).data;
  const colors = useColors();
  const [answering, setAnswering] = useState(false);
  const footer = completion ? (
    <>
      <Notice
        tone="good"
        title={`+${formatPoints(completion.points)}`}
        text={completion.reflection ?? t('Lesson complete', '학습을 마쳤어요')}
      />
      <Button
        kind="secondary"
        label={t('More lessons', '다른 학습 보기')}
        onPress={() => router.dismissTo('/lessons')}
      />
    </>
  ) : (
    lesson && (
      <Button
        label={
          lesson.activity.type === 'quiz'
            ? t('Take the quiz', '퀴즈 풀기')
            : t('Reflect on it', '생각 적어 보기')
        }
        onPress={() => setAnswering(true)}
      />
    )
  );
  return (
    <Screen fill title={t('Lesson', '학습')} parent="/lessons" loading={isLoading} footer={footer}>
      {lesson ? (
        <HtmlPage
          title={said(lesson.title)}
          html={lessonPage({
            title: said(lesson.title),
            body: said(lesson.body),
            language: language.get(),
            origin: serverOrigin ?? '',
            colors,
          })}
        />
      ) : (
        <EmptyState icon="bookOpen" title={t('This lesson is not available', '볼 수 없는 학습이에요')} />
      )}
      {lesson && answering && !completion && (
        <ActivitySheet id={id} activity={lesson.activity} onClose={() => setAnswering(false)} />
      )}
    </Screen>
  );
}
