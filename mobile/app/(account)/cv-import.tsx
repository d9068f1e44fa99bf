export { CvImportScreen as default } from '../../src/features/cv-files/CvImportScreen';
