import type { Api } from '@campus/contract';
import { useAction, type Action } from '../action';
import type { Wording } from '../errors';
import { useApi, useDataSource } from './context';
import { syncBriefly } from './sync-state';

/** An action that needs the server. It ends with a sync, refused or not, so that the screen shows what is true. */
export function useServerAction<Args extends unknown[]>(
  work: (api: Api, ...args: Args) => Promise<unknown>,
  wording?: Wording,
): Action<Args> {
  const api = useApi();
  const { engine } = useDataSource();
  return useAction((...args: Args) => work(api, ...args).finally(() => syncBriefly(engine)), wording);
}
