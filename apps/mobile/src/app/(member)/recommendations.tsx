export { default } from '@/features/recommendations/recommendations-screen';
