import type { Feature } from '../../platform/context.ts';
import { awardRecordPoints } from './record-points.ts';

export { notEnoughPoints, postPoints, type Posting } from './ledger.ts';

export const pointsFeature: Feature = { name: 'points', onRowsCreated: awardRecordPoints };
