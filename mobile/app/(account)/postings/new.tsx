export { NewPostingScreen as default } from '../../../src/features/jobs/NewPostingScreen';
