export { default } from '@/features/shell/home-screen';
