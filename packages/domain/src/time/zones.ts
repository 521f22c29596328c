import { dayNumber, fromDayNumber, type IsoDate } from './calendar.ts';
import { DAY, MINUTE, type Instant } from './clock.ts';

const QUARTER_HOUR = 15 * MINUTE;
const REMEMBERED_OFFSETS = 4096;

interface Zone {
  format: Intl.DateTimeFormat;
  offsets: Map<number, number>;
}

const zones = new Map<string, Zone>();

function zoneNamed(timeZone: string): Zone {
  let zone = zones.get(timeZone);
  if (!zone) {
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    zones.set(timeZone, (zone = { format, offsets: new Map() }));
  }
  return zone;
}

/** How far the zone's clocks are ahead of UTC. Offsets change on quarter hours, so one look-up serves each. */
export function zoneOffset(instant: Instant, timeZone: string): number {
  const { format, offsets } = zoneNamed(timeZone);
  const quarter = Math.floor(instant / QUARTER_HOUR) * QUARTER_HOUR;
  let offset = offsets.get(quarter);
  if (offset === undefined) {
    const fields = format.format(quarter).match(/\d+/g) ?? [];
    const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = fields.map(Number);
    offset = Date.UTC(year, month - 1, day, hour % 24, minute) - quarter;
    if (offsets.size >= REMEMBERED_OFFSETS) offsets.clear();
    offsets.set(quarter, offset);
  }
  return offset;
}

export const dayInZone = (instant: Instant, timeZone: string): IsoDate =>
  fromDayNumber(Math.floor((instant + zoneOffset(instant, timeZone)) / DAY));

/**
 * The instant at which the zone's clocks show `wallTime` (a time written as if it were UTC).
 * A repeated time takes its first occurrence, and a skipped one moves forward with the clocks.
 */
export function instantInZone(wallTime: number, timeZone: string): Instant {
  const before = wallTime - zoneOffset(wallTime - DAY, timeZone);
  const after = wallTime - zoneOffset(wallTime + DAY, timeZone);
  const shows = (instant: Instant): boolean => instant + zoneOffset(instant, timeZone) === wallTime;
  return !shows(before) && shows(after) ? after : before;
}

export const startOfDayInZone = (date: IsoDate, timeZone: string): Instant =>
  instantInZone(dayNumber(date) * DAY, timeZone);

export function isTimeZone(name: string): boolean {
  try {
    zoneNamed(name);
    return true;
  } catch {
    return false;
  }
}
