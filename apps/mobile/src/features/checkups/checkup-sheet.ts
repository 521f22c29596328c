import { onDemand } from '@/ui';

export const CheckupSheet = onDemand(() => import('./checkup-form'));
