export { CvBuilderScreen as default } from '../../src/features/cv-editor/builder/CvBuilderScreen';
