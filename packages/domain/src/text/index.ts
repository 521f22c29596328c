export * from './language.ts';
export * from './numbers.ts';
