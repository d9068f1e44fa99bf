export { JobScreen as default } from '../../../../src/features/jobs/JobScreen';
