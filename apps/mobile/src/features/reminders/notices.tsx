import { OWN_ROW_ID } from '@campus/contract/accounts';
import { CAMPUS_SETTINGS_ID, campusSettings } from '@campus/contract/campus';
import { redemptions } from '@campus/contract/coupons';
import { schedules } from '@campus/contract/medications';
import { missions, participations } from '@campus/contract/missions';
import { planItems, planTicks } from '@campus/contract/plan';
import { measurements } from '@campus/contract/records';
import { reminderSettings } from '@campus/contract/reminders';
import {
  defaultReminderSettings,
  noticesAfter,
  type Notice as Due,
  type ReminderSources,
} from '@campus/domain/reminders';
import { DAY, dayNumber, localDay, localInstant, weekStartOf } from '@campus/domain/time';
import type { LocalStore } from '@campus/sync';
import { useEffect, type ReactElement } from 'react';
import { useNow, useStore, useStoreQuery, useSyncState, useToday } from '@/platform/data';
import { t } from '@/platform/i18n';
import { hasNotifications, replaceNotifications, useTappedNotice } from '@/platform/notifications';
import { Notice, startAt } from '@/ui';
import { usePermission } from './permission';

const SOURCES = [
  reminderSettings,
  planItems,
  planTicks,
  schedules,
  measurements,
  missions,
  participations,
  redemptions,
  campusSettings,
];

const textOf = (kind: Due['kind']): string =>
  ({
    plan: t('Something in your plan is waiting.', '오늘의 계획이 기다리고 있어요.'),
    dose: t('It is time for something on your schedule.', '일정에 있는 일을 할 시간이에요.'),
    missionStart: t('A campus mission starts today.', '오늘 캠퍼스 미션이 시작돼요.'),
    missionClose: t('A mission that you joined has closed.', '참여한 미션이 끝났어요.'),
    couponExpiry: t('A coupon of yours expires within a day.', '쿠폰이 하루 안에 만료돼요.'),
  })[kind];

const SCREENS: Record<Due['kind'], string> = {
  plan: '/plan',
  dose: '/',
  missionStart: '/missions',
  missionClose: '/missions',
  couponExpiry: '/coupons',
};

async function readSources(store: LocalStore, deviceZone: string): Promise<ReminderSources> {
  const now = store.now();
  const from = dayNumber(weekStartOf(localDay(now)));
  const idsOf = (rows: { id: string }[]): Set<string> => new Set(rows.map(({ id }) => id));
  const settings = (await store.get(reminderSettings, OWN_ROW_ID)) ?? defaultReminderSettings;
  const joined = idsOf(settings.campus ? await store.list(participations) : []);
  return {
    settings,
    deviceZone,
    campusZone: (await store.get(campusSettings, CAMPUS_SETTINGS_ID))?.timeZone ?? deviceZone,
    items: await store.list(planItems, { from }),
    ticks: idsOf(await store.list(planTicks, { from })),
    schedules: settings.doses ? (await store.list(schedules)).map(({ data }) => data) : [],
    answeredDoses: idsOf(
      settings.doses ? await store.list(measurements, { group: 'medication', from: now - 2 * DAY }) : [],
    ),
    missions: settings.campus
      ? (await store.list(missions)).map(({ id, data }) => ({ ...data, joined: joined.has(id) }))
      : [],
    couponExpiries: settings.campus
      ? (await store.list(redemptions)).flatMap(({ data }) =>
          data.status === 'issued' ? [data.expiresAt] : [],
        )
      : [],
  };
}

function useSources(): ReminderSources | undefined {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return useStoreQuery(['reminders', useToday(), timeZone], SOURCES, (store) => readSources(store, timeZone))
    .data;
}

function Scheduler(): null {
  const store = useStore();
  const sources = useSources();
  const syncedAt = useSyncState((state) => state.syncedAt);
  const permission = usePermission();
  useEffect(() => {
    // The phone's own clock sets a notification off.
    if (sources)
      void replaceNotifications(
        noticesAfter(sources, store.deviceClock.now()).map(({ kind, at }) => ({
          kind,
          at,
          text: textOf(kind),
        })),
      );
  }, [store, sources, syncedAt, permission]);
  useTappedNotice((kind) => startAt(SCREENS[kind as Due['kind']]));
  return null;
}

/** Rebuilds the phone's notifications at each start, sync and change. */
export const ReminderScheduler = (): ReactElement | null => (hasNotifications ? <Scheduler /> : null);

function DueToday(): ReactElement {
  const now = useNow();
  const sources = useSources();
  const due = sources ? noticesAfter(sources, localInstant(localDay(now))).filter(({ at }) => at <= now) : [];
  return (
    <Notice tone="good" icon="bell" text={[...new Set(due.map(({ kind }) => textOf(kind)))].join(' ')} />
  );
}

/** On the web, what would have been notified today and is still open. */
export const DueNow = (): ReactElement | null => (hasNotifications ? null : <DueToday />);
