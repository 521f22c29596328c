import type { LocalStore } from '@campus/sync';

// What only a browser page needs. A phone is never shared, and always has storage.

export const warnBeforeClosing = (_store: LocalStore) => (): void => undefined;

export const whenIdle = (_limit: number, _onIdle: () => void) => (): void => undefined;
