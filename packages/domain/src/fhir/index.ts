export * from './codes.ts';
export * from './read.ts';
export * from './write.ts';
