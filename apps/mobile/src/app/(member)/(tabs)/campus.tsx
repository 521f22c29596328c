export { default } from '@/features/shell/campus-screen';
