import type { Api } from '@campus/contract';
import { measurements } from '@campus/contract/records';
import { sync, SYNC_PROTOCOL } from '@campus/contract/sync';

let entry = 0;

export const weight = (note = '', loggedAt = Date.now()) =>
  ({ type: 'weight', value1: 70, takenAt: 0, loggedAt, note }) as const;

/** Sends records that earn points, as a device would. Each one's note is its id. */
export const save = (api: Api, accountId: string, ids: string[], loggedAt?: number) =>
  api(sync, {
    body: {
      protocol: SYNC_PROTOCOL,
      accountId,
      deviceId: 'd',
      cursor: null,
      limit: 1,
      changes: ids.map((id) => ({
        entry: ++entry,
        collection: measurements.name,
        id,
        stamp: 1,
        data: weight(id, loggedAt),
      })),
    },
  });
