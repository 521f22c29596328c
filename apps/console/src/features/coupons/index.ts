export const loadCouponsPage = () => import('./coupons-page');
export const loadStatementsPage = () => import('./statements-page');
