export * from './findings.ts';
export * from './units.ts';
