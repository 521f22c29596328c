export { default } from '@/features/simulator/simulator-screen';
