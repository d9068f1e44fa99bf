export { JobsTabScreen as default } from '../../../src/features/tracker/JobsTabScreen';
