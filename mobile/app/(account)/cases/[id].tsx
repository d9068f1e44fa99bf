export { CaseScreen as default } from '../../../src/features/cases/CaseScreen';
