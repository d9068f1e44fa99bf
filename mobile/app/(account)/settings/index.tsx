export { SettingsScreen as default } from '../../../src/features/account/SettingsScreen';
