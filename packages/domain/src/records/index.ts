export * from './measurement.ts';
export * from './units.ts';
