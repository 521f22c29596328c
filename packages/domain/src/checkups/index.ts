export * from './checkup.ts';
export * from './indicators.ts';
export * from './insight.ts';
export * from './ranges.ts';
