export { default } from '@/features/shell/health-screen';
