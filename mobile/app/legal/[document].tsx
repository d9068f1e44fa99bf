export { LegalScreen as default } from '../../src/features/account/LegalScreen';
