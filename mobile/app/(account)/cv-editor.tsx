export { CvEditorScreen as default } from '../../src/features/cv-editor/editor/CvEditorScreen';
