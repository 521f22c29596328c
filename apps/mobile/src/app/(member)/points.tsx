export { default } from '@/features/points/ledger-screen';
