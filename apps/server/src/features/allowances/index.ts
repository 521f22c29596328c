import type { Feature } from '../../platform/context.ts';
import { measureBusyMembers } from './storage.ts';

export { memberPace } from './pace.ts';
export { requireRoom, storageLimit } from './storage.ts';

export const allowancesFeature: Feature = {
  name: 'allowances',
  jobs: [{ name: 'measure-storage', schedule: '*/5 * * * *', run: measureBusyMembers }],
};
