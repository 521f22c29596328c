export { default } from '@/features/medications/medications-screen';
