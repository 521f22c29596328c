export { default } from '@/features/checkups/indicator-screen';
