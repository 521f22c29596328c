import { checkCode, type Verdict } from '@campus/contract/coupons';
import { palettes } from '@campus/domain/look';
import { Button, Center, Stack, Text, Title } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { CircleCheck, CirclePause, CircleX, Ticket, type IconNode } from 'lucide';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { api, newId, queries } from '@/platform/api';
import { formatMoment, said, t } from '@/platform/i18n';
import { Icon } from '@/ui';

const { action, caution, risk, actionTint } = palettes.light;

// A coupon that is only valid must not look like one that is used up, or it would be handed over unconfirmed.
const looks = {
  open: { icon: Ticket, ground: actionTint, ink: action },
  good: { icon: CircleCheck, ground: action, ink: 'white' },
  wait: { icon: CirclePause, ground: caution, ink: 'white' },
  bad: { icon: CircleX, ground: risk, ink: 'white' },
};
type Look = { icon: IconNode; ground: string; ink: string };

const answers: Record<Verdict['verdict'], [look: Look, title: string, advice?: string]> = {
  valid: [
    looks.open,
    t('Valid', '사용 가능'),
    t('Confirm before you hand it over.', '상품을 건네기 전에 사용 처리해 주세요.'),
  ],
  confirmed: [looks.good, t('Confirmed', '처리됐어요'), t('Hand it over.', '상품을 건네주세요.')],
  used: [looks.bad, t('Already used', '이미 사용됨')],
  expired: [
    looks.bad,
    t('Expired', '만료됨'),
    t('Its points go back to the member.', '포인트는 구성원에게 환불돼요.'),
  ],
  held: [
    looks.wait,
    t('On hold', '운영자 확인 중'),
    t('The programme’s operator must release it first.', '운영자가 풀어 준 뒤에 쓸 수 있어요.'),
  ],
  otherStore: [looks.bad, t('For another store', '다른 매장의 쿠폰')],
  unknown: [
    looks.bad,
    t('Unknown code', '없는 코드'),
    t('Check it, and try again.', '코드를 확인하고 다시 입력해 주세요.'),
  ],
};

export function Answer({
  code,
  first,
  onDone,
}: {
  code: string;
  first: Verdict;
  onDone: (wasKnown: boolean) => void;
}): ReactElement {
  // One id for every retry, so that a lost reply is answered "confirmed" and not "already used".
  const [confirmation] = useState(newId);
  const confirming = useMutation({
    mutationFn: () => api(checkCode, { body: { code, confirmation } }),
    onSuccess: () => void queries.invalidateQueries(),
  });
  const { verdict, item, storeName, usedAt } = confirming.data ?? first;
  const [{ icon, ground, ink }, title, advice] = answers[verdict];
  const heading = useRef<HTMLHeadingElement>(null);
  // Not a button: a handheld scanner ends each code with Enter.
  useEffect(() => heading.current?.focus(), [verdict]);
  return (
    <Center
      component="main"
      bg={ground}
      c={ink}
      ta="center"
      style={{ '--mantine-primary-color-filled': ink }}
    >
      <Stack mih="100dvh" w="100%" maw={460} p="md">
        <Stack my="auto" align="center" role="status">
          <Icon of={icon} size={96} />
          <Title ref={heading} tabIndex={-1} fz="min(2.5rem, 14vw)" lh={1.15}>
            {title}
          </Title>
          {item && (
            <Text fz="h1" fw={600} lh={1.2}>
              {said(item)}
            </Text>
          )}
          <Text fz="xl">{advice ?? (usedAt && verdict === 'used' ? formatMoment(usedAt) : storeName)}</Text>
        </Stack>
        {confirming.error && (
          <Text role="alert" fz="xl" fw={600} c={risk}>
            {t(
              'No answer came. Confirm again: it cannot count twice.',
              '응답을 받지 못했어요. 다시 눌러도 두 번 처리되지 않아요.',
            )}
          </Text>
        )}
        {verdict === 'valid' && (
          <Button
            size="xl"
            mih={80}
            variant="white"
            bg={ink}
            c="white"
            loading={confirming.isPending}
            onClick={() => confirming.mutate()}
          >
            {t('Confirm', '사용 처리')}
          </Button>
        )}
        <Button size="xl" variant="outline" color={ink} onClick={() => onDone(verdict !== 'unknown')}>
          {verdict === 'valid'
            ? t('Cancel', '취소')
            : verdict === 'unknown'
              ? t('Try again', '다시 입력')
              : t('Next coupon', '다음 쿠폰')}
        </Button>
      </Stack>
    </Center>
  );
}
