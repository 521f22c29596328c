export { default } from '@/features/summary/summary-screen';
