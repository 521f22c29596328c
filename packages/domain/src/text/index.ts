export * from './html.ts';
export * from './language.ts';
export * from './numbers.ts';
