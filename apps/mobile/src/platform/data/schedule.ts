import { MINUTE, SECOND } from '@campus/domain/time';
import { AppState } from 'react-native';
import { airplane, online, watchNetwork } from '../network';
import { AFTER_PAINT, type DataSource } from './source';

const INTERVAL = MINUTE;
const FIRST_RETRY = 2 * SECOND;

/** Syncs now, after each edit, on reconnect, on return to the app, and now and then while it is open. */
export function keepInSync({ store, engine }: DataSource): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  const syncNow = (): void => void engine.sync();

  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') syncNow();
  });
  const subscriptions = [
    () => foreground.remove(),
    store.subscribe(({ source }) => {
      if (source === 'edit') setTimeout(syncNow, 2 * AFTER_PAINT);
    }),
    airplane.subscribe(syncNow),
    // The system's word is a hint, so the call is tried either way: a server on the local network may still answer.
    watchNetwork((connected) => {
      if (!connected) online.set(false);
      syncNow();
    }),
    online.subscribe(() => {
      if (!engine.status.running) syncNow();
    }),
    engine.subscribe(({ running, problem }) => {
      clearTimeout(timer);
      if (running) return;
      failures = problem ? failures + 1 : 0;
      const pause = problem ? Math.min(INTERVAL, FIRST_RETRY * 2 ** (failures - 1)) : INTERVAL;
      // Spread out, so that a campus does not come back to a restarted server all at once.
      timer = setTimeout(
        () => {
          if (AppState.currentState !== 'background') syncNow();
        },
        pause * (0.75 + Math.random() / 2),
      );
    }),
  ];
  syncNow();
  return () => {
    clearTimeout(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
