import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from './context';

export interface Draft<Value> {
  value: Value;
  /** Until this is false, `value` is the initial one and a kept draft may still replace it. */
  isLoading: boolean;
  setValue: (value: Value) => void;
  clear: () => void;
}

/** Form state that outlives the screen and a restart. It stays on this device and is wiped with the account's data. */
export function useDraft<Value>(key: string, initial: Value): Draft<Value> {
  const store = useStore();
  const queries = useQueryClient();
  const queryKey = ['draft', key];
  const { data, isPending } = useQuery({
    queryKey,
    queryFn: async () => ({ kept: await store.getLocal<Value>(`draft:${key}`) }),
    staleTime: Infinity,
  });
  // The query reports a change a moment later, by when the next key may have built on the old value.
  const [edited, setEdited] = useState<{ key: string; kept: Value | undefined }>();
  const keep = (kept: Value | undefined): void => {
    setEdited({ key, kept });
    void queries.cancelQueries({ queryKey });
    queries.setQueryData(queryKey, { kept });
    // On a full disk the draft lives on in memory, and saving the form reports the cause.
    store.setLocal(`draft:${key}`, kept).catch(() => undefined);
  };
  const value = (edited?.key === key ? edited : data)?.kept ?? initial;
  return { value, isLoading: isPending, setValue: keep, clear: () => keep(undefined) };
}
