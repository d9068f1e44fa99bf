export { InterviewScreen as default } from '../../../src/features/interview/InterviewScreen';
