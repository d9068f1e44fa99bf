export { NewAuditScreen as default } from '../../../src/features/profile-audit/NewAuditScreen';
