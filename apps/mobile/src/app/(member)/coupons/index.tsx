export { default } from '@/features/coupons/coupons-screen';
