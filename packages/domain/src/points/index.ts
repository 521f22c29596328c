export * from './ledger.ts';
export * from './record-points.ts';
