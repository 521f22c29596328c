export { Report as default } from '@/features/questionnaires/routes';
