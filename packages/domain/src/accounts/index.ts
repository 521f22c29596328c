export * from './address.ts';
export * from './consents.ts';
export * from './profile.ts';
