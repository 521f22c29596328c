export { useAccount, useCampus, useConsent, usePreferences, useProfile, type Consent } from './member';
