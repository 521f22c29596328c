import { redemptions } from '@campus/contract/coupons';
import type { ReactElement } from 'react';
import { useNow, useRows } from '@/platform/data';
import { t } from '@/platform/i18n';
import { ListRow } from '@/ui';
import { statusAt } from './status';

export function CouponsRow(): ReactElement {
  const now = useNow();
  const ready = useRows(redemptions).data.filter(({ data }) => statusAt(data, now) === 'issued').length;
  return (
    <ListRow
      icon="ticket"
      title={t('Coupons', '쿠폰')}
      detail={
        ready > 0
          ? t(`${ready} ready to use`, `사용할 수 있는 쿠폰 ${ready}장`)
          : t('Spend points at campus stores', '교내 매장에서 포인트 사용')
      }
      href="/coupons"
    />
  );
}
