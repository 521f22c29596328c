export { default } from '@/features/shell/lost-screens';
