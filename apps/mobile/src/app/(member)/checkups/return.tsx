export { default } from '@/features/checkups/return-screen';
