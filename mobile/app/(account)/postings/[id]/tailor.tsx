export { TailoringScreen as default } from '../../../../src/features/tailoring/TailoringScreen';
