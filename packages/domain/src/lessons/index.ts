export * from './choice.ts';
export * from './lesson.ts';
