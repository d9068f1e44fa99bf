export { ClosedApplicationsScreen as default } from '../../../src/features/tracker/ClosedApplicationsScreen';
