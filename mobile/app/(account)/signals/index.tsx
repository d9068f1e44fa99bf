export { SignalsScreen as default } from '../../../src/features/signals/SignalsScreen';
