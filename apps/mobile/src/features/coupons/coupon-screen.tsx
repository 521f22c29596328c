import { markUsed, redemptions } from '@campus/contract/coupons';
import { spacedCode } from '@campus/domain/codes';
import { SECOND } from '@campus/domain/time';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { useApi, useNow, useRow, useSync } from '@/platform/data';
import { formatPoints, formatWhen, said, t } from '@/platform/i18n';
import { Button, Caption, Card, Confirm, EmptyState, Heading, printColors, Screen, Text } from '@/ui';
import { countdown, statusAt, statusNames } from './status';

/** Dark on light in either theme, which is what scanners expect. */
function QrCode({ text }: { text: string }): ReactElement {
  const { data, size } = encode(text, { ecc: 'M', border: 4 });
  const modules = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <View accessible role="img" aria-label={t('QR code', 'QR 코드')}>
      <Svg width={216} height={216} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={1} fill={printColors.card} />
        <Path d={modules} fill={printColors.text} />
      </Svg>
    </View>
  );
}

export default function CouponScreen(): ReactElement {
  const api = useApi();
  const { online, syncNow } = useSync();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: coupon, isLoading } = useRow(redemptions, id);
  const now = useNow(SECOND);
  const [asking, setAsking] = useState(false);
  const status = coupon && statusAt(coupon, now);
  const notes = coupon && {
    issued: '',
    used: formatWhen(coupon.usedAt ?? now, 'fullMoment'),
    expired: t(
      `It was not used, so you get your ${formatPoints(coupon.cost)} back.`,
      `사용하지 않아 ${formatPoints(coupon.cost)}를 돌려드려요.`,
    ),
    held: t(
      'The programme’s staff are checking this coupon after a system restore.',
      '시스템 복구 후 운영 담당자가 이 쿠폰을 확인하고 있어요.',
    ),
  };
  return (
    <Screen
      title={t('Coupon', '쿠폰')}
      parent="/coupons"
      loading={isLoading}
      footer={
        status === 'issued' && (
          <Button
            kind="secondary"
            label={t('Mark used', '사용 완료로 표시')}
            disabled={!online}
            onPress={() => setAsking(true)}
          />
        )
      }
    >
      {coupon && status ? (
        <Card gap={2} style={{ alignItems: 'center' }}>
          <Heading centered>{said(coupon.item)}</Heading>
          <Text color="muted" centered>
            {coupon.storeName}
          </Text>
          {status === 'issued' ? (
            <>
              <QrCode text={coupon.code} />
              <Text testID="coupon-code" size="title" selectable centered style={{ letterSpacing: 2 }}>
                {spacedCode(coupon.code)}
              </Text>
              <Text role="timer" centered>
                {t(
                  `Expires in ${countdown(coupon.expiresAt - now)}`,
                  `${countdown(coupon.expiresAt - now)} 남음`,
                )}
              </Text>
              <Caption centered>
                {t(
                  'Show this at the counter. It works offline too.',
                  '계산대에서 보여 주세요. 오프라인에서도 쓸 수 있어요.',
                )}
              </Caption>
            </>
          ) : (
            <EmptyState
              icon={status === 'used' ? 'check' : 'ticket'}
              title={statusNames()[status]}
              text={notes?.[status]}
            />
          )}
        </Card>
      ) : (
        <EmptyState
          icon="ticket"
          title={t('This coupon has not reached this device', '이 기기에 아직 없는 쿠폰이에요')}
          text={t(
            'If you have just redeemed it, it shows here as soon as the connection allows.',
            '방금 교환했다면 연결되는 대로 여기에 표시돼요.',
          )}
        />
      )}
      {asking && (
        <Confirm
          danger
          title={t('Mark as used?', '사용 완료로 표시할까요?')}
          text={t(
            'Do this only once you have the item. It cannot be undone, and no points come back.',
            '상품을 받은 뒤에만 눌러 주세요. 되돌릴 수 없고 포인트도 돌려받지 못해요.',
          )}
          label={t('Yes, it is used', '네, 사용했어요')}
          onConfirm={() => api(markUsed, { params: { id } }).finally(syncNow)}
          onClose={() => setAsking(false)}
          wording={{ coupon_expired: t('This coupon has expired.', '만료된 쿠폰이에요.') }}
        />
      )}
    </Screen>
  );
}
