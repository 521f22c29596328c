export { CheckupsCard } from './checkups-card';
export { flagText, formatValue, useCheckups, useLens } from './lens';
export { UnlinkRow } from './unlink-row';
