export { SessionScreen as default } from '../../../src/features/interview/SessionScreen';
