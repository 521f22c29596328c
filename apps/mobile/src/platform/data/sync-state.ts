import { localDay, MINUTE, type Instant, type IsoDate } from '@campus/domain/time';
import type { SyncState, SyncStatus } from '@campus/sync';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { online } from '../network/connectivity';
import { useObservable } from '../observable';
import { useDataSource, useStore } from './context';

export interface Sync {
  status: SyncStatus;
  /** A hint for banners and for disabling actions that need the server. */
  online: boolean;
  /** Never rejects: a failure is the result's `problem`. */
  syncNow: () => Promise<SyncStatus>;
}

export const useOnline = (): boolean => useObservable(online);

export function useSync(): Sync {
  const { engine } = useDataSource();
  const status = useSyncExternalStore(
    (listener) => engine.subscribe(listener),
    () => engine.status,
  );
  return { status, online: useOnline(), syncNow: () => engine.sync() };
}

export function useSyncState<Value>(select: (state: SyncState) => Value): Value {
  const store = useStore();
  return useSyncExternalStore(
    (listener) => store.subscribe(listener),
    () => select(store.state),
  );
}

/** The points that the server has confirmed. */
export const useBalance = (): number => useSyncState(({ balance }) => balance);

/** The server's time, renewed at each interval and on return to the app. To stamp an edit, call `store.now()`. */
export function useNow(interval = MINUTE): Instant {
  const store = useStore();
  const [now, setNow] = useState(() => store.now());
  useEffect(() => {
    const tick = (): void => setNow(store.now());
    const timer = setInterval(tick, interval);
    const returning = AppState.addEventListener('change', tick);
    // Keeps a record saved this second from lying in the future, and follows a corrected clock.
    const unsubscribe = store.subscribe(tick);
    return () => {
      clearInterval(timer);
      returning.remove();
      unsubscribe();
    };
  }, [store, interval]);
  return now;
}

/** The date on this device's calendar. */
export const useToday = (): IsoDate => localDay(useNow());
