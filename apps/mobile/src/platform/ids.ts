import { getRandomValues } from 'expo-crypto';

export const randomHex = (bytes: number): string =>
  Array.from(getRandomValues(new Uint8Array(bytes)), (byte) => byte.toString(16).padStart(2, '0')).join('');

/** An id for a new row. `randomUUID` would do, but browsers withhold it from pages without TLS. */
export const newId = (): string => randomHex(16);
