import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { LessonOfTheDay } from '@/features/lessons';
import { DosesCard } from '@/features/medications';
import { JoinedMissions } from '@/features/missions';
import { TodayCard } from '@/features/plan';
import { BalanceButton } from '@/features/points';
import { RecordSheet } from '@/features/records';
import { DueNow } from '@/features/reminders';
import { WeeklyReview } from '@/features/review';
import { t } from '@/platform/i18n';
import { Button, IconButton, Screen } from '@/ui';

export default function HomeScreen(): ReactElement {
  const [logging, setLogging] = useState(false);
  return (
    <Screen
      title={t('Home', '홈')}
      actions={
        <>
          <BalanceButton />
          <IconButton
            icon="settings"
            label={t('Settings', '설정')}
            onPress={() => router.push('/settings')}
          />
        </>
      }
      footer={<Button icon="plus" label={t('Log a measure', '기록하기')} onPress={() => setLogging(true)} />}
    >
      <DueNow />
      <TodayCard />
      <DosesCard />
      <JoinedMissions />
      <LessonOfTheDay />
      <WeeklyReview />
      {logging && <RecordSheet onClose={() => setLogging(false)} />}
    </Screen>
  );
}
