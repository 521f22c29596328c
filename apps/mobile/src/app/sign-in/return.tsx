export { default } from '@/features/accounts/sign-in/return-screen';
