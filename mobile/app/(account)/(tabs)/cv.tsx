export { CvStudioScreen as default } from '../../../src/features/cv-studio/CvStudioScreen';
