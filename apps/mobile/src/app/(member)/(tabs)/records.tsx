export { default } from '@/features/records/records-screen';
