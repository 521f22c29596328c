export { default } from '@/features/questionnaires/questionnaire-screen';
