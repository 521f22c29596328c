import type { RouteReply } from '@campus/contract';
import { getCampus } from '@campus/contract/campus';
import { useEffect, useState } from 'react';
import { publicServer } from '@/platform/network';
import { readDeviceValue, writeDeviceValue } from '@/platform/storage/device-values';

export type Campus = RouteReply<typeof getCampus>;

/** Remembered, so that the demo's airplane switch is there after a start without the server. */
export function usePublicCampus(): Campus | undefined {
  const [campus, setCampus] = useState(() => readDeviceValue<Campus>('campus'));
  useEffect(() => {
    publicServer.api(getCampus).then(
      (fresh) => {
        writeDeviceValue('campus', fresh);
        setCampus(fresh);
      },
      () => undefined,
    );
  }, []);
  return campus;
}
