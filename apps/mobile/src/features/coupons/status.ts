import type { Redemption, RedemptionStatus } from '@campus/contract/coupons';
import { DAY, HOUR, MINUTE, SECOND } from '@campus/domain/time';
import { formatDays, t } from '@/platform/i18n';

/** A coupon past its time is expired before the server has said so. */
export const statusAt = ({ status, expiresAt }: Redemption, now: number): RedemptionStatus =>
  status === 'issued' && expiresAt <= now ? 'expired' : status;

export const statusNames = (): Record<RedemptionStatus, string> => ({
  issued: t('Ready', '사용 가능'),
  used: t('Used', '사용함'),
  expired: t('Expired', '만료'),
  held: t('On hold', '확인 중'),
});

export function countdown(left: number): string {
  const clock = [(left % DAY) / HOUR, (left % HOUR) / MINUTE, (left % MINUTE) / SECOND]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
  return left >= DAY ? `${formatDays(Math.floor(left / DAY))} ${clock}` : clock;
}
