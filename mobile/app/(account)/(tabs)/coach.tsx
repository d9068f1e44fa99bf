export { CoachScreen as default } from '../../../src/features/coach/CoachScreen';
