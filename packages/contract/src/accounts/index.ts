export * from './account.ts';
export * from './sign-in.ts';
export * from './devices.ts';
