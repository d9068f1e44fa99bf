export { ProfileScreen as default } from '../../../src/features/onboarding/ProfileScreen';
