export { default } from '@/features/checkups/checkups-screen';
