export { default } from '@/features/plan/plan-screen';
