export { default } from '@/features/checkups/checkup-screen';
