import { checkCode, getStoreDay } from '@campus/contract/coupons';
import { Alert, Button, Container, Group, Stack, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { ScanQrCode } from 'lucide';
import { useState, type ReactElement } from 'react';
import { SignedIn, SignOutButton } from '@/features/staff';
import { api } from '@/platform/api';
import { t } from '@/platform/i18n';
import { Failure, Icon, LanguageSwitch, Page } from '@/ui';
import { Answer } from './answer';
import { Scanner } from './scanner';

function Counter({ name, usedToday }: { name: string; usedToday: number }): ReactElement {
  const [typed, setTyped] = useState('');
  const [camera, setCamera] = useState<'off' | 'on' | 'failed'>('off');
  const scanning = camera === 'on';
  const looking = useMutation({ mutationFn: (code: string) => api(checkCode, { body: { code } }) });
  const next = (wasKnown: boolean): void => {
    if (wasKnown) setTyped('');
    looking.reset();
  };
  if (looking.isSuccess) return <Answer code={looking.variables} first={looking.data} onDone={next} />;
  return (
    <Container component="main" size={460}>
      <Stack mih="100dvh" py="md">
        <Page title={name} about={t(`Used today: ${usedToday}`, `오늘 사용: ${usedToday}장`)}>
          <Group gap={0} ml="-md" mt="-xs">
            <LanguageSwitch />
            <SignOutButton page="store" />
          </Group>
        </Page>
        {/* At the foot of the screen, where the thumb is. */}
        <Stack
          mt="auto"
          component="form"
          onSubmit={(event) => {
            event.preventDefault();
            looking.mutate(typed);
          }}
        >
          {scanning && (
            <Scanner
              onCode={(code) => looking.isPending || looking.mutate(code)}
              onFailed={() => setCamera('failed')}
            />
          )}
          {camera === 'failed' && (
            <Alert color="yellow">
              {t(
                'The camera is not available. Type the code instead.',
                '카메라를 쓸 수 없어요. 코드를 직접 입력해 주세요.',
              )}
            </Alert>
          )}
          <Failure error={looking.error} />
          <Button
            size="xl"
            variant="default"
            leftSection={<Icon of={ScanQrCode} size={24} />}
            onClick={() => setCamera(scanning ? 'off' : 'on')}
          >
            {scanning ? t('Stop the camera', '카메라 끄기') : t('Scan', '스캔')}
          </Button>
          <TextInput
            size="xl"
            required
            withAsterisk={false}
            autoFocus={!scanning}
            autoComplete="off"
            autoCapitalize="characters"
            enterKeyHint="go"
            spellCheck={false}
            maxLength={40}
            label={t('Coupon code', '쿠폰 코드')}
            value={typed}
            // A handheld scanner's next code then replaces one that was unknown.
            onFocus={({ target }) => target.select()}
            onChange={({ target }) => setTyped(target.value)}
          />
          <Button size="xl" type="submit" loading={looking.isPending}>
            {t('Check', '확인')}
          </Button>
        </Stack>
      </Stack>
    </Container>
  );
}

export const StorePage = (): ReactElement => (
  <SignedIn page="store" route={getStoreDay}>
    {(day) => <Counter {...day} />}
  </SignedIn>
);
