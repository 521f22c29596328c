export { Questionnaire as default } from '@/features/questionnaires/routes';
