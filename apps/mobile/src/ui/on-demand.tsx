import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

/** A component whose code stays out of the first screen's download. Not `lazy`, which React holds back for 300 ms. */
export function onDemand<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): (props: Props) => ReactElement | null {
  return function OnDemand(props) {
    const [loaded, setLoaded] = useState<{ default: ComponentType<Props> }>();
    useEffect(
      () =>
        void load().then(setLoaded, (error: unknown) =>
          setLoaded(() => {
            throw error;
          }),
        ),
      [],
    );
    return loaded ? <loaded.default {...props} /> : null;
  };
}
