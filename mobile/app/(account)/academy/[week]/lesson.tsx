export { LessonScreen as default } from '../../../../src/features/academy/WeekScreen';
