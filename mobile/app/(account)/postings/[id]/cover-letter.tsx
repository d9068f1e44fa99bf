export { CoverLetterScreen as default } from '../../../../src/features/tailoring/CoverLetterScreen';
