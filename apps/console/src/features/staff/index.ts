export { SecondFactor } from './second-factor';
export { SignedIn, SignOutButton } from './sign-in';
export const loadStaffPage = () => import('./staff-page');
export const loadAuditPage = () => import('./audit-page');
