export { AccountLayout as default } from '../../src/features/navigation/AccountLayout';
