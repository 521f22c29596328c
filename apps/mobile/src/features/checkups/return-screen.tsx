import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { t } from '@/platform/i18n';
import { useOnMount } from '@/platform/on-mount';
import { takeArrival } from '@/platform/outside';
import { Screen } from '@/ui';
import { LinkFailure, useLinking } from './linking';

export default function ReturnScreen(): ReactElement {
  const parameters = useLocalSearchParams<Record<string, string>>();
  const { run, error } = useLinking(() => router.dismissTo('/checkups'));
  useOnMount(() => run(takeArrival(parameters)?.arrival ?? null));
  return (
    <Screen title={t('Linking records', '검진 기록 연동 중')} parent="/checkups" loading={!error}>
      <LinkFailure error={error} />
    </Screen>
  );
}
