export { AddToPlanButton, TodayCard } from './cards';
export { readWeek, useWeek } from './week';
