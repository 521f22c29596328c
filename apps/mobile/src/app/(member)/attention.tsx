export { default } from '@/features/shell/attention-screen';
