import { uploadLessonImage, type ManagedLesson } from '@campus/contract/lessons';
import { lessonLimits, type AuthoredLesson } from '@campus/domain/lessons';
import { type Language } from '@campus/domain/text';
import { Button, FileButton, Group, Radio, Stack, Textarea } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { upload } from '@/platform/api';
import { t } from '@/platform/i18n';
import { Bilingual, Choice, Failure, noText } from '@/ui';

export type LessonForm = UseFormReturnType<Omit<ManagedLesson, 'id'>>;

export function BodyField({ form, writtenIn }: { form: LessonForm; writtenIn: Language }): ReactElement {
  const path = `lesson.body.${writtenIn}` as const;
  // Otherwise choosing the same file again, after a failed upload, would do nothing.
  const forgetFile = useRef<() => void>(null);
  const uploading = useMutation({
    mutationFn: (file: File) => upload(uploadLessonImage, file),
    onSettled: () => forgetFile.current?.(),
    onSuccess: (image) =>
      form.setFieldValue(
        path,
        (text: string) => `${text}\n\n![${t('Describe the image', '이미지 설명')}](${image.path})\n`,
      ),
  });
  return (
    <>
      <Textarea
        label={t('Text, in markdown', '본문(마크다운)')}
        lang={writtenIn}
        autosize
        minRows={8}
        maxRows={20}
        maxLength={lessonLimits.body}
        {...form.getInputProps(path)}
        error={form.errors['lesson.body']}
      />
      <FileButton
        resetRef={forgetFile}
        accept="image/png,image/jpeg,image/webp"
        inputProps={{ 'aria-label': t('Image file', '이미지 파일') }}
        onChange={(file) => file && uploading.mutate(file)}
      >
        {(props) => (
          <Button {...props} variant="default" loading={uploading.isPending}>
            {t('Add an image', '이미지 추가')}
          </Button>
        )}
      </FileButton>
      <Failure error={uploading.error} />
    </>
  );
}

export function ActivityFields({ form }: { form: LessonForm }): ReactElement {
  const { activity } = form.values.lesson;
  const set = (next: AuthoredLesson['activity']): void => form.setFieldValue('lesson.activity', next);
  const { question } = activity;
  return (
    <>
      <Choice
        label={t('Activity', '활동')}
        options={{ quiz: t('Quiz', '퀴즈'), reflect: t('Reflection', '생각해 보기') }}
        value={activity.type}
        onChange={({ target }) =>
          set(
            target.value === 'quiz'
              ? { type: 'quiz', question, options: [noText, noText], answerIndex: 0, explanation: noText }
              : { type: 'reflect', question },
          )
        }
      />
      <Bilingual label={t('Question', '질문')} {...form.getInputProps('lesson.activity.question')} />
      {activity.type === 'quiz' && (
        <>
          {activity.options.map((_, index) => (
            <Stack key={index} gap="xs">
              <Bilingual
                label={t(`Option ${index + 1}`, `보기 ${index + 1}`)}
                {...form.getInputProps(`lesson.activity.options.${index}`)}
              />
              <Radio
                name="answer"
                label={t(`Option ${index + 1} is right`, `보기 ${index + 1} 정답`)}
                checked={activity.answerIndex === index}
                onChange={() => set({ ...activity, answerIndex: index })}
              />
            </Stack>
          ))}
          <Group>
            <Button
              variant="default"
              disabled={activity.options.length === lessonLimits.options}
              onClick={() => set({ ...activity, options: [...activity.options, noText] })}
            >
              {t('Add an option', '보기 추가')}
            </Button>
            <Button
              variant="default"
              disabled={activity.options.length === 2 || activity.answerIndex === activity.options.length - 1}
              onClick={() => set({ ...activity, options: activity.options.slice(0, -1) })}
            >
              {t('Remove the last', '마지막 보기 삭제')}
            </Button>
          </Group>
          <Bilingual
            long
            label={t('After a wrong answer', '오답일 때 설명')}
            {...form.getInputProps('lesson.activity.explanation')}
          />
        </>
      )}
    </>
  );
}
