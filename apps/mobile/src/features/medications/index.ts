export { Adherence, readAdherence } from './adherence';
export { DosesCard } from './doses-card';
