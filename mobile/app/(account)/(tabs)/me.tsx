export { MeScreen as default } from '../../../src/features/account/MeScreen';
