export { WeekScreen as default } from '../../../../src/features/academy/WeekScreen';
