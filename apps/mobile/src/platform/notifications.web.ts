// A page cannot schedule anything for after it has closed.

export const hasNotifications = false;
export const mayNotify = (): Promise<boolean> => Promise.resolve(true);
export const askToNotify = mayNotify;
export const isPunctual = mayNotify;
export const askToBePunctual = mayNotify;
export function useTappedNotice(): void {}
export const replaceNotifications = (): Promise<unknown> => Promise.resolve();
export const clearNotifications = replaceNotifications;
