export {
  useAccount,
  useCampus,
  useCampusDay,
  useConsent,
  usePreferences,
  useProfile,
  type Consent,
} from './member';
export { Contacts } from './contacts';
export { interestNames } from './profile-names';
export { usePublicCampus } from './sign-in/shared';
export { DeletingScreen, OnboardingScreen, RenewConsentScreen } from './gates';
