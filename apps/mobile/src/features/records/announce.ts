import { EARNING_RECORDS_PER_DAY, POINTS_PER_RECORD } from '@campus/domain/points';
import type { LocalStore } from '@campus/sync';
import { recordsThatWillEarn } from '@/features/points';
import { t } from '@/platform/i18n';
import { online } from '@/platform/network';
import { toast } from '@/ui';

/** Confirms a new record, with what it earns or why it earns nothing. */
export async function announceSaved(store: LocalStore, id: string): Promise<void> {
  const { earned, pending } = await recordsThatWillEarn(store);
  const [points, limit] = [POINTS_PER_RECORD, EARNING_RECORDS_PER_DAY];
  if (!earned.has(id) && !pending.has(id)) {
    toast(
      t(
        `Saved. Only the first ${limit} records of a day earn points.`,
        `저장했어요. 포인트는 하루 ${limit}건까지만 적립돼요.`,
      ),
    );
  } else if (online.get()) toast(t(`Saved. +${points} points`, `저장했어요. +${points} 포인트`));
  else
    toast(
      t(`Saved. ${points} points once you are online`, `저장했어요. 연결되면 ${points} 포인트가 적립돼요`),
    );
}
