export * from './client.ts';
export * from './collection.ts';
export * from './errors.ts';
export * from './route.ts';
