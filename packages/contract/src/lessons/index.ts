export * from './member.ts';
export * from './operator.ts';
