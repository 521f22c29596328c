import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from './i18n';

export interface LocalNotice {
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
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

/** Android 13 shows its permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS === 'android')
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: t('Reminders', '알림'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
}

export const mayNotify = async (): Promise<boolean> => (await Notifications.getPermissionsAsync()).granted;

export async function askToNotify(): Promise<boolean> {
  await createChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

let lastChange: Promise<unknown> = Promise.resolve();

/** Changes run one after another, so that an old list cannot land on top of a new one, or of a sign-out. */
function inTurn(change: () => Promise<void>): Promise<unknown> {
  return (lastChange = lastChange.then(change).catch(() => undefined));
}

export const replaceNotifications = (notices: LocalNotice[]): Promise<unknown> =>
  inTurn(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (notices.length === 0 || !(await mayNotify())) return;
    await createChannel();
    for (const { at, text } of notices) {
      await Notifications.scheduleNotificationAsync({
        content: { title: 'Campus Health', body: text },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
      });
    }
  });

export const clearNotifications = (): Promise<unknown> =>
  inTurn(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  });
