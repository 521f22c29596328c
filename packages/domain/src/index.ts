export * from './accounts/index.ts';
export * from './points/index.ts';
export * from './records/index.ts';
export * from './text/index.ts';
export * from './time/index.ts';
export * from './lessons/index.ts';
export * from './missions/index.ts';
