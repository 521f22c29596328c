export { accountsFeature } from './accounts/index.ts';
export { campusFeature } from './campus/index.ts';
export { demoFeature } from './demo/index.ts';
export { pointsFeature } from './points/index.ts';
export { syncFeature } from './sync/index.ts';
