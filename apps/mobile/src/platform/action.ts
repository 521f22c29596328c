import { useRef, useState } from 'react';
import { errorText, type Wording } from './errors';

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
    setState({ busy: true });
    void work(...args)
      .then(
        () => undefined,
        (error: unknown) => errorText(error, wording),
      )
      .then((error) => {
        running.current = false;
        setState({ busy: false, error });
      });
  };
  return { run, busy: state.busy, error: state.error };
}
