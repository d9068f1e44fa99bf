export { CasesScreen as default } from '../../../src/features/cases/CasesScreen';
