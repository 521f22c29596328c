import { useRef, useState } from 'react';
import { errorText, type Wording } from './errors';

/** Milliseconds. Work that is done sooner shows its result without a flicker in between. */
const BUSY_AFTER = 120;

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  busy: boolean;
  /** The last run's failure, in words. */
  error: string | undefined;
}

/** Something that the member starts and that can fail. A second tap while it runs does nothing. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  wording?: Wording,
): Action<Args> {
  const [state, setState] = useState<{ busy: boolean; error?: string }>({ busy: false });
  const running = useRef(false);
  const run = (...args: Args): void => {
    if (running.current) return;
    running.current = true;
    if (state.error) setState({ busy: false });
    const slow = setTimeout(() => setState({ busy: true }), BUSY_AFTER);
    void work(...args)
      .then(
        () => undefined,
        (error: unknown) => errorText(error, wording),
      )
      .then((error) => {
        clearTimeout(slow);
        running.current = false;
        setState({ busy: false, error });
      });
  };
  return { run, busy: state.busy, error: state.error };
}
