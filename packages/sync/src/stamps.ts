import { SECOND, type Instant } from '@campus/domain/time';

export interface Edit {
  stamp: number;
  deleted: boolean;
  deviceId: string;
}

/** A device's estimate of the server's clock is only as good as its network. */
const STAMP_LEEWAY = 2 * SECOND;

/** The newest edit wins; ties go to a delete, then to the higher device id. */
export function beats(edit: Edit, current: Edit): boolean {
  if (edit.stamp !== current.stamp) return edit.stamp > current.stamp;
  if (edit.deleted !== current.deleted) return edit.deleted;
  return edit.deviceId > current.deviceId;
}

/** A stamp from the future counts as made on arrival, so that it wins once and not for ever. */
export const clampStamp = (stamp: number, now: Instant, currentStamp = 0): number =>
  stamp <= now + STAMP_LEEWAY ? stamp : Math.min(stamp, Math.max(Math.floor(now), currentStamp + 1));
