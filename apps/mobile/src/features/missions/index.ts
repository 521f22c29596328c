export { JoinedMissions, MissionsCard, useMissions } from './cards';
