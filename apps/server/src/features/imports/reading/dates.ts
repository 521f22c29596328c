import { instantInZone, type Instant, type IsoDate } from '@campus/domain/time';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';
export const dateOrders: DateOrder[] = ['dmy', 'mdy', 'ymd'];

export interface Moment {
  date: IsoDate;
  /** The written time as if it were UTC; noon for a bare date. */
  wall: number;
  /** Milliseconds ahead of UTC, where the text says. */
  offset?: number;
}

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MERIDIEM = /(?<![a-z])([ap])\.? ?m\b\.?|(오전|午前)|(오후|午後)/;
const TIME =
  /(?<!\d)(\d{1,2})(?::|시 ?|時)(\d{1,2})(?:[:분分] ?(?:(\d{1,2})초?(?:[.,](\d{1,9}))?)?)? ?(z\b|(?:utc|gmt)? ?[+-]\d{1,2}:?(?:\d\d)?$|utc\b|gmt\b)?/;
const EXCEL_DAY = /^[2-7]\d{4}([.,]\d+)?$/;
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);

export function offsetOf(text: string): number | undefined {
  const match = /^(?:z|utc|gmt|(?:utc|gmt)? ?([+-])(\d{1,2}):?(\d\d)?)$/i.exec(text.trim());
  return match
    ? (match[1] === '-' ? -1 : 1) * (Number(match[2] ?? 0) * 60 + Number(match[3] ?? 0)) * 60_000
    : undefined;
}

function dayOf(text: string, order: DateOrder, thisYear: number): number | undefined {
  const numbers = /^\s*(\d{4})(\d\d)(\d\d)t?\s*$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const named = 1 + MONTHS.findIndex((month) => text.includes(month));
  const [a = '', b = '', c = ''] = numbers;
  let parts: (string | number)[];
  if (numbers.length !== (named ? 2 : 3)) return undefined;
  if (named) parts = a.length === 4 ? [a, named, b] : [b, named, a];
  else if (a.length === 4 || /[년年]/.test(text)) parts = [a, b, c];
  // Nobody who writes dots puts the month first.
  else if (order === 'mdy' && /\d\. ?\d/.test(text)) return undefined;
  else parts = { dmy: [c, b, a], mdy: [c, a, b], ymd: [a, b, c] }[order];

  const digits = String(parts[0]).length;
  const [written = 0, month = 0, day = 0] = parts.map(Number);
  const year = digits === 2 ? written + (2000 + written <= thisYear ? 2000 : 1900) : written;
  const date = new Date(Date.UTC(year, month - 1, day));
  return (digits === 2 || digits === 4) &&
    year >= 1900 &&
    date.getUTCMonth() === month - 1 &&
    date.getUTCDate() === day
    ? date.getTime()
    : undefined;
}

const momentAt = (wall: number, offset?: number): Moment => ({
  date: new Date(wall).toISOString().slice(0, 10),
  wall,
  offset,
});

/** A date with or without a time, in the spellings of devices, Excel, English, Korean and Japanese. */
export function parseMoment(written: string, order: DateOrder, thisYear: number): Moment | undefined {
  const text = written.normalize('NFKC').toLowerCase().trim().replace(/^'/, '');
  const [serial = '', ...rest] = text.split(' ');
  if (EXCEL_DAY.test(serial)) {
    const days = Number(serial.replace(',', '.'));
    const moment = momentAt(EXCEL_EPOCH + Math.round(days * 86_400) * 1000);
    return Number.isInteger(days) ? parseMoment([moment.date, ...rest].join(' '), order, thisYear) : moment;
  }
  const meridiem = MERIDIEM.exec(text);
  const bare = text.replace(MERIDIEM, '').trim();
  const time = TIME.exec(bare);
  const day = dayOf(bare.replace(TIME, ' '), order, thisYear);
  if (day === undefined) return undefined;
  if (!time) return momentAt(day + 12 * 3_600_000);
  const [hour = 0, minute = 0, second = 0] = time.slice(1, 4).map((part) => Number(part ?? 0));
  if (hour > 23 || minute > 59 || second > 59) return undefined;
  const hours = meridiem && hour <= 12 ? (hour % 12) + (meridiem[1] === 'p' || meridiem[3] ? 12 : 0) : hour;
  return momentAt(
    day + ((hours * 60 + minute) * 60 + second) * 1000 + Math.round(Number(`0.${time[4] ?? 0}`) * 1000),
    offsetOf(time[5] ?? ''),
  );
}

export const instantOf = ({ wall, offset }: Moment, timeZone: string): Instant =>
  offset === undefined ? instantInZone(wall, timeZone) : wall - offset;
