export { default } from '@/features/lessons/lessons-screen';
