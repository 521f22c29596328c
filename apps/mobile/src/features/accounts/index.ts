export { useCampus, useCampusDay, useConsent, usePreferences, useProfile } from './member';
export { Contacts } from './contacts';
export { interestNames } from './profile-names';
export { usePublicCampus } from './sign-in/public-campus';
export { DeletingScreen, OnboardingScreen, RenewConsentScreen } from './gates';
