export { default } from '@/features/lessons/lesson-screen';
