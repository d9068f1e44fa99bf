export { ExpertSessionScreen as default } from '../../src/features/expert-session/ExpertSessionScreen';
