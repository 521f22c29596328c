import { onDemand } from '@/ui';

export const OnboardingScreen = onDemand(() => import('./onboarding-screen'));
export const DeletingScreen = onDemand(() => import('./deleting-screen'));
export const RenewConsentScreen = onDemand(() => import('./renew-consent-screen'));
