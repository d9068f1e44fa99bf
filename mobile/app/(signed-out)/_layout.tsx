export { SignedOutLayout as default } from '../../src/features/navigation/SignedOutLayout';
