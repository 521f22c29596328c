import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';

/** A component whose code stays out of the first screen's download. */
export function onDemand<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): (props: Props) => ReactElement {
  const Loaded = lazy(load) as unknown as ComponentType<Props>;
  return function OnDemand(props) {
    return (
      <Suspense>
        <Loaded {...props} />
      </Suspense>
    );
  };
}
