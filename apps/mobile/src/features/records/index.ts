import { onDemand } from '@/ui';

export { announceSaved } from './announce';
export { contextNames, describeRecord, formatIn, statusNames, typeNames } from './describe';
export { daySpan, prepareCharts, readTotals } from './totals';

export const RecordSheet = onDemand(() => import('./record-sheet'));
