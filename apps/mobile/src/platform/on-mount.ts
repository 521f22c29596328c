import { useEffect, useEffectEvent } from 'react';

export function useOnMount(effect: () => void): void {
  const run = useEffectEvent(effect);
  useEffect(() => run(), []);
}
