export { EmailScreen as default } from '../../src/features/auth/EmailScreen';
