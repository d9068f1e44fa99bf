export { AttemptScreen as default } from '../../../src/features/cases/AttemptScreen';
