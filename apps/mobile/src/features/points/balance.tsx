import { ledger } from '@campus/contract/points';
import { measurements } from '@campus/contract/records';
import { POINTS_PER_RECORD } from '@campus/domain/points';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useBalance, useOnline, useStoreQuery } from '@/platform/data';
import { formatNumber, formatPoints, t } from '@/platform/i18n';
import { Badge, Button, Figure, Row, Stack, useRoom } from '@/ui';
import { recordsThatWillEarn } from './pending';

function PendingBadge(): ReactElement | null {
  const { data } = useStoreQuery(['pending-points'], [measurements, ledger], recordsThatWillEarn);
  const points = (data?.pending.size ?? 0) * POINTS_PER_RECORD;
  return useOnline() || points === 0 ? null : (
    <Badge label={t(`+${points} pending`, `+${points} 적립 예정`)} />
  );
}

export function BalanceButton(): ReactElement {
  const balance = useBalance();
  return (
    <Stack gap={0} style={{ alignItems: 'flex-end' }}>
      <Button
        kind="plain"
        icon="coins"
        label={useRoom() < 300 ? formatNumber(balance) : formatPoints(balance)}
        name={formatPoints(balance)}
        onPress={() => router.push('/points')}
      />
      <PendingBadge />
    </Stack>
  );
}

export const BalanceFigure = (): ReactElement => (
  <Row wrap>
    <Figure value={formatNumber(useBalance())} unit={t('points', '포인트')} />
    <PendingBadge />
  </Row>
);
