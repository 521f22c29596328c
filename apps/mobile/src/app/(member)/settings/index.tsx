export { default } from '@/features/accounts/settings/settings-screen';
