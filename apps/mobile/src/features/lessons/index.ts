export { LessonOfTheDay, LessonsCard } from './cards';
