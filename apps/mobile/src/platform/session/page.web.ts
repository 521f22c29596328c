import { SECOND } from '@campus/domain/time';
import type { LocalStore } from '@campus/sync';

/** Has the browser ask before it closes a page whose memory holds unsent edits. */
export function warnBeforeClosing(store: LocalStore): () => void {
  let hasUnsent = false;
  const unsubscribe = store.subscribe(({ source }) => {
    hasUnsent ||= source === 'edit';
    void store.pendingCount().then((count) => (hasUnsent = count > 0));
  });
  const warn = (event: Event): void => {
    if (hasUnsent) event.preventDefault();
  };
  window.addEventListener('beforeunload', warn);
  return () => {
    unsubscribe();
    window.removeEventListener('beforeunload', warn);
  };
}

/** The server cannot tell that the member has left, since an open page keeps syncing. */
export function whenIdle(limit: number, onIdle: () => void): () => void {
  let lastInput = Date.now();
  const watching = new AbortController();
  const stop = (): void => {
    clearInterval(timer);
    watching.abort();
  };
  // Compared with the clock, since timers stand still while a computer sleeps.
  const check = (): void => {
    if (Date.now() - lastInput < limit) return;
    stop();
    onIdle();
  };
  const timer = setInterval(check, 15 * SECOND);
  for (const type of ['pointerdown', 'keydown', 'wheel']) {
    const noteInput = (): void => {
      check();
      lastInput = Date.now();
    };
    window.addEventListener(type, noteInput, { capture: true, passive: true, signal: watching.signal });
  }
  return stop;
}
