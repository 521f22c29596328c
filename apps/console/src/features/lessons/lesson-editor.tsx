import { saveLesson, uploadLessonImage, type ManagedLesson } from '@campus/contract/lessons';
import { interestNames } from '@campus/domain/accounts';
import { lessonPage } from '@campus/domain/lesson-page';
import { lessonLimits, type AuthoredLesson } from '@campus/domain/lessons';
import { inLanguage, type Language } from '@campus/domain/text';
import {
  Button,
  Checkbox,
  FileButton,
  Group,
  NumberInput,
  Radio,
  Stack,
  Text,
  Textarea,
} from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { api, upload } from '@/platform/api';
import { language, said, t } from '@/platform/i18n';
import { Bilingual, Choice, Editor, Failure, Fields, noText, StatusField } from '@/ui';

type Form = UseFormReturnType<Omit<ManagedLesson, 'id'>>;

const PREVIEW_COLORS = {
  ground: '#F7F5F0',
  text: '#1B211D',
  line: '#E3DFD5',
  link: '#14573D',
  tint: '#E2EFE7',
};

function Preview({
  lesson: { title, body, activity },
  shownIn,
}: {
  lesson: AuthoredLesson;
  shownIn: Language;
}): ReactElement {
  const html = lessonPage({
    title: inLanguage(title, shownIn),
    body: inLanguage(body, shownIn),
    language: shownIn,
    origin: location.origin,
    colors: PREVIEW_COLORS,
  });
  return (
    <Stack maw={390} mx="auto">
      <iframe
        title={t('Preview', '미리 보기')}
        sandbox="allow-same-origin"
        srcDoc={html}
        style={{ height: 560, border: 0, borderRadius: 16 }}
      />
      <Text fw={600}>{inLanguage(activity.question, shownIn)}</Text>
      {activity.type === 'quiz' &&
        activity.options.map((option, index) => (
          <Text key={index}>{`○ ${inLanguage(option, shownIn)}`}</Text>
        ))}
    </Stack>
  );
}

function BodyField({ form, writtenIn }: { form: Form; writtenIn: Language }): ReactElement {
  const path = `lesson.body.${writtenIn}` as const;
  const uploading = useMutation({
    mutationFn: (file: File) => upload(uploadLessonImage, file),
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

function ActivityFields({ form }: { form: Form }): ReactElement {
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

export function LessonEditor({
  editing: { id, ...initial },
  onClose,
}: {
  editing: ManagedLesson;
  onClose: () => void;
}): ReactElement {
  const [writtenIn, setWrittenIn] = useState(language);
  return (
    <Editor
      title={t('Lesson', '학습')}
      initial={initial}
      schema={saveLesson.body}
      save={(body) => api(saveLesson, { params: { id }, body })}
      preview={({ lesson }) => <Preview lesson={lesson} shownIn={writtenIn} />}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Bilingual label={t('Title', '제목')} {...form.getInputProps('lesson.title')} />
          <Checkbox.Group
            label={t('Interest groups', '관심 분야')}
            {...form.getInputProps('lesson.interestGroups')}
          >
            <Group mt="xs">
              {Object.entries(interestNames).map(([value, name]) => (
                <Checkbox key={value} value={value} label={said(name)} />
              ))}
            </Group>
          </Checkbox.Group>
          <Fields>
            <NumberInput
              hideControls
              label={t('Points', '포인트')}
              {...form.getInputProps('lesson.points')}
            />
            <Choice
              label={t('Write and preview in', '작성·미리 보기 언어')}
              options={{ en: 'English', ko: '한국어' }}
              value={writtenIn}
              onChange={({ target }) => setWrittenIn(target.value as Language)}
            />
          </Fields>
          <BodyField form={form} writtenIn={writtenIn} />
          <ActivityFields form={form} />
          <StatusField {...form.getInputProps('status')} />
        </>
      )}
    </Editor>
  );
}
