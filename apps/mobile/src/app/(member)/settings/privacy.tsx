export { default } from '@/features/accounts/settings/privacy-screen';
