export { default as QuestionnaireScreen } from './questionnaire-screen';
export { default as ReportScreen } from './report-screen';
