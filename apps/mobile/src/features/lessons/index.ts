export { LessonOfTheDay, LessonsCard, useLessons } from './cards';
