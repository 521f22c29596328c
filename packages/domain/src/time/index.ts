export * from './calendar.ts';
export * from './clock.ts';
export * from './zones.ts';
