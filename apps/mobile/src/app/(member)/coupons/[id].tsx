export { default } from '@/features/coupons/coupon-screen';
