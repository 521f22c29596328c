import { OWN_ROW_ID } from '@campus/contract/accounts';
import { reminderSettings } from '@campus/contract/reminders';
import { defaultReminderSettings, type ReminderSettings } from '@campus/domain/reminders';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useRow, useStore } from '@/platform/data';
import { t } from '@/platform/i18n';
import { askToBePunctual, hasNotifications } from '@/platform/notifications';
import { useOnMount } from '@/platform/on-mount';
import { amend, attempt, Button, Checkbox, Notice } from '@/ui';
import { askForPermission, usePermission } from './permission';

export function useReminderSettings(): [ReminderSettings, (change: Partial<ReminderSettings>) => void] {
  const store = useStore();
  const settings = useRow(reminderSettings, OWN_ROW_ID).data ?? defaultReminderSettings;
  return [
    settings,
    (change) => amend(store, reminderSettings, { id: OWN_ROW_ID, defaults: settings, change }),
  ];
}

/** Shown wherever a reminder is switched on, so that the first one asks for the permission. */
export function PermissionNotice(): ReactElement | null {
  const permission = usePermission();
  useOnMount(askForPermission);
  if (!hasNotifications)
    return (
      <Notice
        text={t(
          'In a browser, reminders show on Home while the app is open.',
          '브라우저에서는 앱이 열려 있을 때 홈에 알림이 표시돼요.',
        )}
      />
    );
  if (permission === 'late')
    return (
      <Notice
        tone="caution"
        text={t(
          'Your phone may deliver reminders late. Allow “Alarms & reminders” to get them on time.',
          '알림이 늦게 올 수 있어요. 제시간에 받으려면 ‘알람 및 리마인더’를 허용해 주세요.',
        )}
      >
        <Button kind="secondary" label={t('Allow', '허용하기')} onPress={() => attempt(askToBePunctual())} />
      </Notice>
    );
  return permission !== 'refused' ? null : (
    <Notice
      tone="caution"
      text={t(
        'Notifications are off for Campus Health. In your phone’s settings, open Notifications and allow them.',
        '캠퍼스 헬스의 알림이 꺼져 있어요. 휴대폰 설정의 알림에서 허용해 주세요.',
      )}
    >
      <Button
        kind="secondary"
        label={t('Open settings', '설정 열기')}
        onPress={() => attempt(Linking.openSettings())}
      />
    </Notice>
  );
}

export function DoseReminderSwitch({ quiet }: { quiet?: boolean }): ReactElement {
  const [{ doses }, change] = useReminderSettings();
  return (
    <>
      <Checkbox
        label={t('Remind me of doses', '복약 알림 받기')}
        detail={t('At each schedule’s times', '일정에 정한 시간마다')}
        value={doses}
        onChange={(on) => change({ doses: on })}
      />
      {doses && !quiet && <PermissionNotice />}
    </>
  );
}
