import { localDay, MINUTE, SECOND, type Instant, type IsoDate } from '@campus/domain/time';
import type { SyncState, SyncStatus } from '@campus/sync';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { online } from '../network/connectivity';
import { useObservable } from '../observable';
import { useDataSource, useStore } from './context';

export interface Sync {
  status: SyncStatus;
  /** A hint for banners and for disabling actions that need the server. */
  online: boolean;
  /** Never rejects, and waits only as long as a person would. The sync itself goes on. */
  syncNow: () => Promise<unknown>;
}

const PATIENCE = 5 * SECOND;

export const syncBriefly = (engine: { sync(): Promise<unknown> }): Promise<unknown> =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, PATIENCE);
    void engine
      .sync()
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });

export const useOnline = (): boolean => useObservable(online);

export function useSync(): Sync {
  const { engine } = useDataSource();
  const status = useSyncExternalStore(
    (listener) => engine.subscribe(listener),
    () => engine.status,
  );
  return { status, online: useOnline(), syncNow: () => syncBriefly(engine) };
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

/** Something worked out from the server's time, renewed at each interval, after a sync and on return to the app. */
export function useClock<Value extends string | number>(
  read: (now: Instant) => Value,
  interval = MINUTE,
): Value {
  const store = useStore();
  const subscribe = useCallback(
    (tick: () => void) => {
      const timer = setInterval(tick, interval);
      const returning = AppState.addEventListener('change', tick);
      const unsubscribe = store.subscribe(tick);
      return () => {
        clearInterval(timer);
        returning.remove();
        unsubscribe();
      };
    },
    [store, interval],
  );
  return useSyncExternalStore(subscribe, () => read(store.now()));
}

/** To the interval. To stamp an edit, call `store.now()`. */
export const useNow = (interval = MINUTE): Instant =>
  useClock((now) => Math.floor(now / interval) * interval, interval);

/** The date on this device's calendar. */
export const useToday = (): IsoDate => useClock(localDay);
