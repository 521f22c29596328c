export { JoinedMissions, MissionsCard } from './cards';
