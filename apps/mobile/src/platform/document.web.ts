export function describeDocument(title: string, language: string): void {
  document.title = `${title} · Campus Health`;
  document.documentElement.lang = language;
}

/** Stores the whole app, so that it starts without a network. Pages without TLS have no service workers. */
export function keepForOffline(): void {
  if (!__DEV__ && 'serviceWorker' in navigator)
    navigator.serviceWorker.register('/sw.js').catch(() => undefined);
}

export const leavePage = (url: string): void => window.location.assign(url);
