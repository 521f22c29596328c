import * as Notifications from 'expo-notifications';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { t } from './i18n';

export interface LocalNotice {
  kind: string;
  at: number;
  text: string;
}

const CHANNEL = 'reminders';

/** False on the web, where due items show in the app instead. */
export const hasNotifications: boolean = true;

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent one.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android 13 shows its permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS === 'android')
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: t('Reminders', '알림'),
      importance: Notifications.AndroidImportance.HIGH,
    });
}

export const mayNotify = async (): Promise<boolean> => (await Notifications.getPermissionsAsync()).granted;

export async function askToNotify(): Promise<boolean> {
  await createChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Android may hold a reminder back unless it allows exact alarms, which from version 14 the member must switch on. */
export const isPunctual = async (): Promise<boolean> =>
  (await Notifications.getExactAlarmPermissionsAsync()).granted;

export const askToBePunctual = (): Promise<unknown> => Notifications.requestExactAlarmPermissionsAsync();

/** Calls back once for each notification that is tapped, also for the one that started the app. */
export function useTappedNotice(onTap: (kind: string) => void): void {
  const kind = Notifications.useLastNotificationResponse()?.notification.request.content.data?.kind;
  const open = useEffectEvent(onTap);
  useEffect(() => {
    if (typeof kind !== 'string') return;
    Notifications.clearLastNotificationResponse();
    open(kind);
  }, [kind]);
}

/** In memory only: a forced stop ends Android's alarms but leaves them listed, so each start sets them again. */
let lastScheduled: string | undefined;
let lastChange: Promise<unknown> = Promise.resolve();

/** Changes run one after another, so that an old list cannot land on top of a new one, or of a sign-out. */
function inTurn(change: () => Promise<void>): Promise<unknown> {
  return (lastChange = lastChange.then(change).catch(() => undefined));
}

/** Each is replaced in place, so a phone that suspends the app halfway has lost none. */
export const replaceNotifications = (notices: LocalNotice[]): Promise<unknown> =>
  inTurn(async () => {
    const allowed = (await mayNotify()) ? notices : [];
    const scheduling = JSON.stringify([allowed, await isPunctual()]);
    if (scheduling === lastScheduled) return;
    lastScheduled = undefined;
    const wanted = new Map(allowed.map((notice) => [`${notice.kind}-${notice.at}`, notice]));
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync())
      if (!wanted.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
    if (wanted.size > 0) await createChannel();
    for (const [identifier, { kind, at, text }] of wanted) {
      // iOS refuses a time that has passed, which would cost the rest of the list.
      if (at <= Date.now()) continue;
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: { title: 'Campus Health', body: text, data: { kind } },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
      });
    }
    lastScheduled = scheduling;
  });

export const clearNotifications = (): Promise<unknown> =>
  inTurn(async () => {
    lastScheduled = undefined;
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  });
