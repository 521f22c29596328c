import { saveLesson, type ManagedLesson } from '@campus/contract/lessons';
import { interestNames } from '@campus/domain/accounts';
import { type Language } from '@campus/domain/text';
import { Checkbox, Group } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { api } from '@/platform/api';
import { language, said, t } from '@/platform/i18n';
import { Bilingual, Choice, Editor, Fields, NumberField } from '@/ui';
import { ActivityFields, BodyField } from './lesson-fields';
import { LessonPreview } from './lesson-preview';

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
      preview={({ lesson }) => <LessonPreview lesson={lesson} shownIn={writtenIn} />}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Bilingual label={t('Title', '제목')} {...form.getInputProps('lesson.title')} />
          <Checkbox.Group
            label={t('Interest groups', '관심 분야')}
            {...form.getInputProps('lesson.interestGroups')}
          >
            <Group style={{ rowGap: 0 }}>
              {Object.entries(interestNames).map(([value, name]) => (
                <Checkbox key={value} value={value} label={said(name)} />
              ))}
            </Group>
          </Checkbox.Group>
          <Fields>
            <NumberField label={t('Points', '포인트')} {...form.getInputProps('lesson.points')} />
            <Choice
              label={t('Write and preview in', '작성·미리 보기 언어')}
              options={{ en: 'English', ko: '한국어' }}
              value={writtenIn}
              onChange={({ target }) => setWrittenIn(target.value as Language)}
            />
          </Fields>
          <BodyField form={form} writtenIn={writtenIn} />
          <ActivityFields form={form} />
        </>
      )}
    </Editor>
  );
}
