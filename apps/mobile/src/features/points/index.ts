export { BalanceButton, BalanceFigure } from './balance';
export { recordsThatWillEarn } from './pending';
