export { ProfileAuditScreen as default } from '../../../src/features/profile-audit/ProfileAuditScreen';
