import { localInstant, type Instant, type IsoDate } from '@campus/domain/time';
import { getLocales } from 'expo-localization';
import { language, t } from './language';

/** The device's own region where it speaks the chosen language: 6 Jan in London, Jan 6 in New York. */
function locale(): string {
  const { languageCode, regionCode } = getLocales()[0];
  return languageCode === language.get() && regionCode ? `${languageCode}-${regionCode}` : language.get();
}

const STYLES = {
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  day: { month: 'short', day: 'numeric' },
  longDay: { weekday: 'long', month: 'long', day: 'numeric' },
  weekday: { weekday: 'short' },
  month: { month: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
  moment: { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  fullMoment: { year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const formats = new Map<string, { format(value: number): string }>();

function formatWith(key: string, value: number, create: () => { format(value: number): string }): string {
  const format = formats.get(language.get() + key) ?? create();
  formats.set(language.get() + key, format);
  return format.format(value);
}

export function formatWhen(when: Instant | IsoDate, style: keyof typeof STYLES = 'date'): string {
  const instant = typeof when === 'string' ? localInstant(when, '12:00') : when;
  // A formatter keeps the zone that it was made in, and a traveller's changes.
  const key = `${style}${new Date(instant).getTimezoneOffset()}`;
  return formatWith(key, instant, () => new Intl.DateTimeFormat(locale(), STYLES[style]));
}

export const formatNumber = (value: number, decimals = 0): string =>
  formatWith(
    `${decimals}`,
    value,
    () => new Intl.NumberFormat(locale(), { maximumFractionDigits: decimals }),
  );

/** "1 day", "3 days", "3일". */
export const counted = (count: number, one: string, many: string, korean: string): string =>
  t(`${formatNumber(count)} ${count === 1 ? one : many}`, `${formatNumber(count)}${korean}`);

export const formatPoints = (points: number): string => counted(points, 'point', 'points', ' 포인트');

export const formatDays = (days: number): string => counted(days, 'day', 'days', '일');
