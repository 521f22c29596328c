export * from './measurement.ts';
export * from './units.ts';
export * from './safety.ts';
export * from './totals.ts';
