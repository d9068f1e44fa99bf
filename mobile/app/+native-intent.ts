export { redirectSystemPath } from '../src/features/jobs/redirectSystemPath';
