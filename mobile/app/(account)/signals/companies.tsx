export { FollowedCompaniesScreen as default } from '../../../src/features/signals/FollowedCompaniesScreen';
