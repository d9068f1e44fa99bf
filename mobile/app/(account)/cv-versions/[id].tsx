export { VersionScreen as default } from '../../../src/features/cv-studio/versions/VersionScreen';
