import { ApiError } from '@campus/contract';
import { finishSingleSignOn } from '@campus/contract/accounts';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useAction } from '@/platform/action';
import { t } from '@/platform/i18n';
import { publicServer } from '@/platform/network';
import { useOnMount } from '@/platform/on-mount';
import { takeArrival } from '@/platform/outside';
import { Button, Failure, Screen } from '@/ui';
import { thisDevice } from './device';
import { enter } from './enter';
import { signInWording } from './wording';

export default function ReturnScreen(): ReactElement {
  const parameters = useLocalSearchParams<Record<string, string>>();
  const { run, error } = useAction(async () => {
    const kept = takeArrival(parameters);
    if (!kept) throw new ApiError(0, 'sso_failed', 'This device began no sign-in.');
    await enter(
      await publicServer.api(finishSingleSignOn, {
        body: { arrival: kept.arrival, device: thisDevice(kept.shared) },
      }),
      kept.shared,
    );
  }, signInWording());
  useOnMount(run);
  return (
    <Screen title={t('Signing in', '로그인 중')} loading={!error}>
      <Failure text={error} />
      <Button
        label={t('Back to sign-in', '로그인으로 돌아가기')}
        onPress={() => router.replace('/sign-in')}
      />
    </Screen>
  );
}
