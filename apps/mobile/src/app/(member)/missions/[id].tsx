export { default } from '@/features/missions/mission-screen';
