import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

/** A component whose code stays out of the first screen's download. Not `lazy`, which React holds back for 300 ms. */
export function onDemand<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): (props: Props) => ReactElement | null {
  let ready: { default: ComponentType<Props> } | undefined;
  const loadOnce = async () => (ready ??= await load());
  return function OnDemand(props) {
    const [loaded, setLoaded] = useState(ready);
    useEffect(
      () =>
        void loadOnce().then(setLoaded, (error: unknown) =>
          setLoaded(() => {
            throw error;
          }),
        ),
      [],
    );
    return loaded ? <loaded.default {...props} /> : null;
  };
}
