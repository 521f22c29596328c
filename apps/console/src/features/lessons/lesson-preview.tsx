import { lessonPage } from '@campus/domain/lesson-page';
import type { AuthoredLesson } from '@campus/domain/lessons';
import { palettes } from '@campus/domain/look';
import { inLanguage, type Language } from '@campus/domain/text';
import { Stack, Text } from '@mantine/core';
import { useColorScheme } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { t } from '@/platform/i18n';

export function LessonPreview({
  lesson: { title, body, activity },
  shownIn,
}: {
  lesson: AuthoredLesson;
  shownIn: Language;
}): ReactElement {
  const colors = palettes[useColorScheme()];
  const html = lessonPage({
    title: inLanguage(title, shownIn),
    body: inLanguage(body, shownIn),
    language: shownIn,
    origin: location.origin,
    colors,
  });
  return (
    <Stack maw={390} mx="auto">
      <iframe
        title={t('Preview', '미리 보기')}
        sandbox="allow-same-origin"
        srcDoc={html}
        style={{ height: '52dvh', border: 0, borderRadius: 16 }}
      />
      <Text fw={600} px="md">
        {inLanguage(activity.question, shownIn)}
      </Text>
      {activity.type === 'quiz' &&
        activity.options.map((option, index) => (
          <Text key={index} px="md">{`○ ${inLanguage(option, shownIn)}`}</Text>
        ))}
    </Stack>
  );
}
