export { default } from '@/features/accounts/sign-in/link-screen';
