export { CheckupsCard } from './checkups-card';
export { flagText, useCheckups, useLens } from './lens';
export { UnlinkRow } from './unlink-row';
