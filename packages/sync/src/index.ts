export * from './connection.ts';
export * from './engine.ts';
export * from './stamps.ts';
export * from './store.ts';
export * from './summaries.ts';
