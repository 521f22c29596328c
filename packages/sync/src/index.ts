export * from './database.ts';
export * from './engine.ts';
export * from './sqlite-dialect.ts';
export * from './stamps.ts';
export * from './store.ts';
export * from './summaries.ts';
