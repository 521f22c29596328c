import type { Lifetime } from './device-values';

const stored = (key: string): string => `campus-health:${key}`;

export function readDeviceValue<Value>(key: string): Value | undefined {
  try {
    const json = sessionStorage.getItem(stored(key)) ?? localStorage.getItem(stored(key));
    return json === null ? undefined : (JSON.parse(json) as Value);
  } catch {
    return undefined;
  }
}

/** Where the browser refuses storage, the app goes on with what it holds in memory. */
export function writeDeviceValue(key: string, value: unknown, lifetime: Lifetime = 'device'): void {
  try {
    const [home, other] =
      lifetime === 'visit' ? [sessionStorage, localStorage] : [localStorage, sessionStorage];
    other.removeItem(stored(key));
    if (value === undefined) home.removeItem(stored(key));
    else home.setItem(stored(key), JSON.stringify(value));
  } catch {
    return;
  }
}

export function watchDeviceValue(key: string, listener: () => void): void {
  window.addEventListener('storage', (event) => {
    if (event.key === stored(key)) listener();
  });
}
