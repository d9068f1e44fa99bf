export { AcademyScreen as default } from '../../../src/features/academy/AcademyScreen';
