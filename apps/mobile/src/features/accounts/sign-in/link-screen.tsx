import { describeSignInLink, signInWithLink } from '@campus/contract/accounts';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAction } from '@/platform/action';
import { t } from '@/platform/i18n';
import { publicServer } from '@/platform/network';
import { useOnMount } from '@/platform/on-mount';
import { Button, Card, Failure, Screen, Text } from '@/ui';
import { thisDevice, useDeviceQuestion } from './device';
import { enter } from './enter';
import { usePublicCampus } from './public-campus';
import { signInWording } from './wording';

/** Mail scanners open links, so nothing is used up until the member confirms. */
function Confirmation({ token }: { token: string }): ReactElement {
  const { shared, question } = useDeviceQuestion(usePublicCampus());
  const [email, setEmail] = useState<string>();
  const { run, busy, error } = useAction(async () => {
    if (email)
      return enter(
        await publicServer.api(signInWithLink, { body: { token, device: thisDevice(shared) } }),
        shared,
      );
    setEmail((await publicServer.api(describeSignInLink, { body: { token } })).email);
  }, signInWording());
  useOnMount(run);
  return (
    <Screen title={t('Confirm sign-in', '로그인 확인')} loading={!email && !error}>
      <Card gap={4}>
        {email && <Text>{t(`Sign in as ${email}?`, `${email} 계정으로 로그인할까요?`)}</Text>}
        {email && question}
        <Failure text={error} />
        {email && <Button label={t('Sign in', '로그인')} busy={busy} onPress={run} />}
        {error && (
          <Button
            kind="secondary"
            label={t('Ask for a new link', '새 링크 받기')}
            onPress={() => router.replace('/sign-in')}
          />
        )}
      </Card>
    </Screen>
  );
}

/** A phone gives a second link to the screen that is already open. */
export default function LinkScreen(): ReactElement {
  const { '#': token = '' } = useLocalSearchParams<{ '#': string }>();
  return <Confirmation key={token} token={token} />;
}
