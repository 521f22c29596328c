import { ledger } from '@campus/contract/points';
import { EARNING_RECORDS_PER_DAY, POINTS_PER_RECORD, type LedgerEntry } from '@campus/domain/points';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useGrowingRows } from '@/platform/data';
import { formatNumber, formatWhen, said, t } from '@/platform/i18n';
import { Button, Caption, Card, EmptyState, ListRow, Screen, space, Text } from '@/ui';
import { LongList } from '@/ui/long-list';
import { BalanceFigure } from './balance';

const ICONS = {
  record: 'chartLine',
  lesson: 'bookOpen',
  mission: 'flag',
  redeem: 'ticket',
  refund: 'ticket',
  adjustment: 'coins',
} as const;

function EntryRow({ entry: { reason, label, delta, createdAt } }: { entry: LedgerEntry }): ReactElement {
  const kind = {
    record: t('Record', '기록'),
    lesson: t('Lesson', '학습'),
    mission: t('Mission', '미션'),
    redeem: t('Coupon', '쿠폰'),
    refund: t('Refund', '환불'),
    adjustment: t('Adjustment', '조정'),
  }[reason];
  return (
    <Card testID="ledger-entry" style={{ paddingVertical: space(2) }}>
      <ListRow
        icon={ICONS[reason]}
        color={reason === 'record' ? 'muted' : 'action'}
        title={label ? `${kind}: ${said(label)}` : kind}
        detail={formatWhen(createdAt, 'fullMoment')}
      >
        <Text
          bold
          color={delta > 0 ? 'action' : 'text'}
        >{`${delta > 0 ? '+' : '−'}${formatNumber(Math.abs(delta))}`}</Text>
      </ListRow>
    </Card>
  );
}

export default function LedgerScreen(): ReactElement {
  const { data, isLoading, more } = useGrowingRows(ledger);
  const header = (
    <Card>
      <BalanceFigure />
      <Caption>
        {t(
          `Your first ${EARNING_RECORDS_PER_DAY} records of a day earn ${POINTS_PER_RECORD} points each. Lessons and missions earn more.`,
          `하루에 처음 남기는 기록 ${EARNING_RECORDS_PER_DAY}건은 ${POINTS_PER_RECORD} 포인트씩 적립돼요. 학습과 미션으로 더 모을 수 있어요.`,
        )}
      </Caption>
      {data.length === 0 && (
        <EmptyState
          icon="coins"
          title={t('No points yet – log your first record', '아직 포인트가 없어요. 첫 기록을 남겨 보세요')}
        >
          <Button label={t('Go to Records', '기록하러 가기')} onPress={() => router.dismissTo('/records')} />
        </EmptyState>
      )}
      <Button
        kind="secondary"
        icon="ticket"
        label={t('See coupons', '쿠폰 보기')}
        onPress={() => router.push('/coupons')}
      />
    </Card>
  );
  return (
    <Screen fill title={t('Points', '포인트')} parent="/campus" loading={isLoading}>
      <LongList
        items={data}
        header={header}
        onEndReached={more}
        renderItem={(row) => <EntryRow entry={row.data} />}
      />
    </Screen>
  );
}
