export * from './mission.ts';
export * from './progress.ts';
