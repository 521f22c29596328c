export { newId } from '../ids';
export { DataProvider, useApi, useServer, useSignedIn, useStore, type SignedIn } from './context';
export { useDraft, type Draft } from './draft';
export { useRefusedEdits, useRow, useRows, useStoreQuery, type Live } from './queries';
export { useBalance, useNow, useOnline, useSync, useSyncState, type Sync } from './sync-state';
