export * from './account.ts';
export * from './sign-in.ts';
export * from './devices.ts';
export * from './single-sign-on.ts';
