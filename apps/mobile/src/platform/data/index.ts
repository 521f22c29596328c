export { newId } from '../ids';
export { DataProvider, useApi, useDataSource, useServer, useSignedIn, useStore } from './context';
export { useDraft } from './draft';
export { useGrowingRows } from './growing-rows';
export { useRefusedEdits, useRow, useRows, useStoreQuery, type Live } from './queries';
export { useBalance, useClock, useNow, useOnline, useSync, useSyncState, useToday } from './sync-state';
export { useServerAction } from './server-action';

export { AFTER_PAINT } from './source';
