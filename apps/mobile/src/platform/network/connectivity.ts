import { observable } from '../observable';
import { readDeviceValue, writeDeviceValue } from '../storage/device-values';

const AIRPLANE_KEY = 'airplane';

/** The demo's stand-in for airplane mode, which does not cut a server on the same machine. */
export const airplane = observable(readDeviceValue<boolean>(AIRPLANE_KEY) ?? false);

/** The latest news of the server: the outcome of a call, or the system's word that the network is gone. */
export const online = observable(!airplane.get());

export function setAirplane(on: boolean): void {
  writeDeviceValue(AIRPLANE_KEY, on || undefined);
  online.set(!on);
  airplane.set(on);
}
