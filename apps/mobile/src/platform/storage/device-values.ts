import { File, Paths } from 'expo-file-system';

/** `visit` values end with the browser tab. A phone is never shared, so there they last like the rest. */
export type Lifetime = 'device' | 'visit';

const fileFor = (key: string): File => new File(Paths.document, `${key}.json`);

/** Small values that are needed before any database is open. They hold no secret and no health data. */
export function readDeviceValue<Value>(key: string): Value | undefined {
  try {
    return JSON.parse(fileFor(key).textSync()) as Value;
  } catch {
    return undefined;
  }
}

/** Undefined removes the value. On a full disk the app goes on with what it holds in memory. */
export function writeDeviceValue(key: string, value: unknown, _lifetime: Lifetime = 'device'): void {
  try {
    if (value === undefined) fileFor(key).delete();
    else fileFor(key).writeSync(JSON.stringify(value));
  } catch {
    return;
  }
}

/** Tells of changes made by another tab, which a phone does not have. */
export function watchDeviceValue(_key: string, _listener: () => void): void {}
