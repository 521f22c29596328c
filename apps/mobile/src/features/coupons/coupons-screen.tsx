import { errorCode, UNREACHABLE } from '@campus/contract';
import { coupons, redeemCoupon, redemptions } from '@campus/contract/coupons';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { BalanceFigure } from '@/features/points';
import { newId, useApi, useBalance, useNow, useRows, useStore, useSync } from '@/platform/data';
import { formatDays, formatNumber, formatPoints, formatWhen, said, t } from '@/platform/i18n';
import { Badge, Button, Caption, Card, Confirm, EmptyState, ListRow, Screen } from '@/ui';
import { statusAt, statusNames } from './status';

const PAST_SHOWN = 20;

const until = (expiry: number): string =>
  t(`until ${formatWhen(expiry, 'moment')}`, `${formatWhen(expiry, 'moment')}까지`);

const leftAfter = (points: number): string =>
  points < 0
    ? t(`You need ${formatPoints(-points)} more.`, `${formatPoints(-points)}가 더 필요해요.`)
    : t(`You will have ${formatPoints(points)} left.`, `교환하면 ${formatPoints(points)}가 남아요.`);

export default function CouponsScreen(): ReactElement {
  const [api, store, now] = [useApi(), useStore(), useNow()];
  const balance = useBalance();
  const { online, syncNow } = useSync();
  const { data: catalogue, isLoading } = useRows(coupons);
  const own = useRows(redemptions, { order: 'desc', limit: 100 + PAST_SHOWN }).data.map((row) => ({
    ...row,
    status: statusAt(row.data, now),
  }));
  const [chosenId, setChosenId] = useState<string>();
  const chosen = catalogue.find(({ id }) => id === chosenId);

  /** The request's id is stored before it is sent, so that a retry, even after a restart, cannot buy a second coupon. */
  async function redeem(id: string, cost: number): Promise<void> {
    const key = `redeeming:${id}`;
    const unanswered = await store.getLocal<string>(key);
    const requestId = unanswered ?? newId();
    await store.setLocal(key, requestId);
    const answer = api(redeemCoupon, { params: { id }, body: { requestId, cost } });
    const isUnsettled = await answer.then(
      () => false,
      (error: unknown) =>
        [UNREACHABLE, 'database_unavailable', 'server_error'].includes(errorCode(error) ?? ''),
    );
    if (!isUnsettled) await Promise.all([store.setLocal(key, undefined), syncNow()]);
    const { redemptionId } = await answer;
    // That earlier request's coupon is over by now, so the member is asking for another.
    if (unanswered && own.some((row) => row.id === redemptionId && row.status !== 'issued'))
      return redeem(id, cost);
    router.push({ pathname: '/coupons/[id]', params: { id: redemptionId } });
  }

  const list = (title: string, rows: typeof own): ReactElement | false =>
    rows.length > 0 && (
      <Card title={title}>
        {rows.map(({ id, data, status }) => (
          <ListRow
            key={id}
            icon="ticket"
            color={status === 'issued' ? 'action' : 'muted'}
            title={said(data.item)}
            detail={`${data.storeName} · ${status === 'issued' ? until(data.expiresAt) : formatWhen(data.usedAt ?? data.expiresAt, 'moment')}`}
            href={{ pathname: '/coupons/[id]', params: { id } }}
          >
            <Badge tone={status === 'issued' ? 'good' : 'neutral'} label={statusNames()[status]} />
          </ListRow>
        ))}
      </Card>
    );
  const isOpen = ({ status }: (typeof own)[number]): boolean => status === 'issued' || status === 'held';
  const label = t('Redeem', '교환');

  return (
    <Screen title={t('Coupons', '쿠폰')} parent="/campus" loading={isLoading}>
      <Card>
        <BalanceFigure />
      </Card>
      {list(t('Your coupons', '내 쿠폰'), own.filter(isOpen))}
      <Card title={t('At campus stores', '교내 매장')}>
        {catalogue.length === 0 && (
          <EmptyState
            icon="ticket"
            title={t(
              'No coupons yet – your points will keep',
              '아직 쿠폰이 없어요. 포인트는 그대로 남아 있어요',
            )}
          />
        )}
        {catalogue.map(({ id, data: { item, storeName, cost, stock } }) => (
          <ListRow
            key={id}
            title={said(item)}
            detail={[
              formatPoints(cost),
              storeName,
              stock > 0
                ? t(`${formatNumber(stock)} left`, `${formatNumber(stock)}개 남음`)
                : t('Sold out', '품절'),
            ].join(' · ')}
          >
            <Button
              kind={cost <= balance && stock > 0 ? 'secondary' : 'quiet'}
              label={label}
              name={`${label}: ${said(item)}`}
              disabled={!online}
              onPress={() => setChosenId(id)}
            />
          </ListRow>
        ))}
      </Card>
      {list(t('Past coupons', '지난 쿠폰'), own.filter((row) => !isOpen(row)).slice(0, PAST_SHOWN))}
      {chosen && (
        <Confirm
          title={said(chosen.data.item)}
          text={t(
            `For ${chosen.data.storeName}, valid for ${formatDays(chosen.data.validDays)}. If it expires unused, you get the points back.`,
            `${chosen.data.storeName}에서 ${formatDays(chosen.data.validDays)} 동안 쓸 수 있어요. 쓰지 않고 만료되면 포인트를 돌려드려요.`,
          )}
          label={t(
            `Redeem for ${formatPoints(chosen.data.cost)}`,
            `${formatPoints(chosen.data.cost)}로 교환`,
          )}
          onConfirm={() => redeem(chosen.id, chosen.data.cost)}
          onClose={() => setChosenId(undefined)}
          wording={{
            not_enough_points: t(
              `Not enough points. You have ${formatPoints(balance)}; records, lessons and missions earn more.`,
              `포인트가 부족해요. 지금 ${formatPoints(balance)}가 있고, 기록과 학습, 미션으로 더 모을 수 있어요.`,
            ),
            out_of_stock: t(
              'This has sold out. No points were taken.',
              '품절됐어요. 포인트는 차감되지 않았어요.',
            ),
            price_changed: t(
              'The price has changed. Check it, and confirm again.',
              '가격이 바뀌었어요. 확인한 뒤 다시 눌러 주세요.',
            ),
            too_many_coupons: t(
              'You have as many open coupons as one can. Use one first.',
              '보유할 수 있는 쿠폰이 가득 찼어요. 먼저 하나를 사용해 주세요.',
            ),
            unreachable: t(
              'No answer came. Try again: you will not be charged twice.',
              '응답을 받지 못했어요. 다시 시도해도 두 번 차감되지 않아요.',
            ),
          }}
        >
          <Caption>{leftAfter(balance - chosen.data.cost)}</Caption>
        </Confirm>
      )}
    </Screen>
  );
}
