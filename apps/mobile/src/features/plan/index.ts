export { AddToPlanButton, TodayCard } from './cards';
export { readWeek } from './week';
