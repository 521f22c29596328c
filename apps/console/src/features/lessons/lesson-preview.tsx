import { lessonPage } from '@campus/domain/lesson-page';
import { type AuthoredLesson } from '@campus/domain/lessons';
import { inLanguage, type Language } from '@campus/domain/text';
import { Stack, Text } from '@mantine/core';
import { useColorScheme } from '@mantine/hooks';
import { type ReactElement } from 'react';
import { language, t } from '@/platform/i18n';
import { palettes } from '@/platform/theme';

export function LessonPreview({
  lesson: { title, body, activity },
  shownIn,
}: {
  lesson: AuthoredLesson;
  shownIn: Language;
}): ReactElement {
  const { ground, text, line, action, tint } = palettes[useColorScheme()];
  const html = lessonPage({
    title: inLanguage(title, shownIn),
    body: inLanguage(body, shownIn),
    language: shownIn,
    origin: location.origin,
    colors: { ground, text, line, link: action, tint },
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
