export * from './account.ts';
export * from './sign-in.ts';
