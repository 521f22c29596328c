import { onDemand } from '@/ui';

// One download for both: what two routes share, here every question, would go into the first screen's.
const screens = () => import('./screens');

export const Questionnaire = onDemand(async () => ({ default: (await screens()).QuestionnaireScreen }));
export const Report = onDemand(async () => ({ default: (await screens()).ReportScreen }));
