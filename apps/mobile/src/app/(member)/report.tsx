export { default } from '@/features/questionnaires/report-screen';
