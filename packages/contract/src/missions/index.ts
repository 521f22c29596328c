export * from './member.ts';
export * from './operator.ts';
export * from './teams.ts';
