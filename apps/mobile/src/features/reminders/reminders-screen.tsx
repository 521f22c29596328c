import type { ReactElement } from 'react';
import { t } from '@/platform/i18n';
import { Caption, Card, Checkbox, ListRow, Screen } from '@/ui';
import { WhenField } from '@/ui/when-field';
import { DoseReminderSwitch, PermissionNotice, useReminderSettings } from './switches';

export default function RemindersScreen(): ReactElement {
  const [{ plan, planTime, doses, campus }, change] = useReminderSettings();
  return (
    <Screen title={t('Reminders', '알림')} parent="/settings">
      <Card>
        <Checkbox
          label={t('Remind me of my plan', '계획 알림 받기')}
          detail={t('When something is still open that day', '그날 남은 계획이 있을 때')}
          value={plan}
          onChange={(on) => change({ plan: on })}
        />
        {plan && (
          <WhenField
            mode="time"
            label={t('Time', '시간')}
            value={planTime}
            onChange={(time) => time && change({ planTime: time })}
          />
        )}
        <DoseReminderSwitch quiet />
        <Checkbox
          label={t('Missions and coupons', '미션과 쿠폰')}
          detail={t(
            'When a mission starts or closes, and a day before a coupon expires',
            '미션 시작과 종료, 쿠폰 만료 하루 전',
          )}
          value={campus}
          onChange={(on) => change({ campus: on })}
        />
        <ListRow title={t('Medication schedules', '복약 일정')} href="/medications" />
      </Card>
      {(plan || doses || campus) && <PermissionNotice />}
      <Caption>
        {t(
          'A reminder never names a reading, a medication or a condition.',
          '알림에는 수치, 약 이름, 질환이 표시되지 않아요.',
        )}
      </Caption>
    </Screen>
  );
}
