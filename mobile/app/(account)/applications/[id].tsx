export { ApplicationScreen as default } from '../../../src/features/tracker/detail/ApplicationScreen';
