import { checkCode, getStoreDay, type Verdict } from '@campus/contract/coupons';
import { Button, Container, Group, Stack, Text, TextInput, Title } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { SignedIn, SignOutButton } from '@/features/staff';
import { api, newId, useChange } from '@/platform/api';
import { formatMoment, said, t } from '@/platform/i18n';
import { Failure, LanguageSwitch, Page } from '@/ui';
import { Scanner } from './scanner';

const [GOOD, BAD] = ['#14573D', '#B0261E'];
const answers: Record<Verdict['verdict'], [title: string, color: string]> = {
  valid: [t('Valid', '사용 가능'), GOOD],
  confirmed: [t('Confirmed. Hand it over.', '처리됐어요. 상품을 건네주세요.'), GOOD],
  used: [t('Already used', '이미 사용됨'), BAD],
  expired: [t('Expired', '만료됨'), BAD],
  held: [t('On hold', '운영자 확인 중'), BAD],
  otherStore: [t('For another store', '다른 매장의 쿠폰'), BAD],
  unknown: [t('Unknown code', '없는 코드'), BAD],
};

function Answer({ code, first, onDone }: { code: string; first: Verdict; onDone: () => void }): ReactElement {
  // One id for every retry, so that a lost reply is answered "confirmed" and not "already used".
  const [confirmation] = useState(newId);
  const confirming = useChange(() => api(checkCode, { body: { code, confirmation } }));
  const { verdict, item, storeName, usedAt } = confirming.data ?? first;
  const [title, color] = answers[verdict];
  return (
    <Stack component="main" mih="100dvh" p="xl" bg={color} c="white" ta="center">
      <Stack my="auto" role="status">
        <Title fz={44}>{title}</Title>
        {item && (
          <Text fz={32} fw={600}>
            {said(item)}
          </Text>
        )}
        <Text fz={20}>{verdict === 'otherStore' ? storeName : usedAt && formatMoment(usedAt)}</Text>
      </Stack>
      {confirming.error && (
        <Text role="alert" fz={20}>
          {t(
            'No answer came. Confirm again: it cannot count twice.',
            '응답을 받지 못했어요. 다시 눌러도 두 번 처리되지 않아요.',
          )}
        </Text>
      )}
      {verdict === 'valid' && (
        <Button
          size="xl"
          variant="white"
          c={color}
          loading={confirming.isPending}
          onClick={() => confirming.mutate()}
        >
          {t('Confirm', '사용 처리')}
        </Button>
      )}
      <Button size="xl" variant="outline" color="white" onClick={onDone}>
        {verdict === 'valid' ? t('Cancel', '취소') : t('Next coupon', '다음 쿠폰')}
      </Button>
    </Stack>
  );
}

function Counter({ name, usedToday }: { name: string; usedToday: number }): ReactElement {
  const [typed, setTyped] = useState('');
  const [scanning, setScanning] = useState(false);
  const looking = useChange((code: string) => api(checkCode, { body: { code } }));
  const next = (): void => {
    setTyped('');
    looking.reset();
  };
  if (looking.isSuccess) return <Answer code={looking.variables} first={looking.data} onDone={next} />;
  return (
    <Container component="main" size={460} py="md">
      <Page title={name} about={t(`Used today: ${usedToday}`, `오늘 사용: ${usedToday}장`)}>
        {scanning && !looking.isPending && <Scanner onCode={looking.mutate} />}
        <Button size="xl" variant="default" onClick={() => setScanning(!scanning)}>
          {scanning ? t('Stop the camera', '카메라 끄기') : t('Scan', '스캔')}
        </Button>
        <form
          onSubmit={(event) => {
            event.preventDefault();
            looking.mutate(typed);
          }}
        >
          <Stack>
            <TextInput
              size="xl"
              autoFocus={!scanning}
              autoComplete="off"
              autoCapitalize="characters"
              spellCheck={false}
              maxLength={40}
              label={t('Coupon code', '쿠폰 코드')}
              value={typed}
              onChange={({ target }) => setTyped(target.value)}
            />
            <Failure error={looking.error} />
            <Button size="xl" type="submit" loading={looking.isPending}>
              {t('Check', '확인')}
            </Button>
          </Stack>
        </form>
        <Group justify="space-between">
          <LanguageSwitch />
          <SignOutButton page="store" />
        </Group>
      </Page>
    </Container>
  );
}

export const StorePage = (): ReactElement => (
  <SignedIn page="store" route={getStoreDay}>
    {(day) => <Counter {...day} />}
  </SignedIn>
);
