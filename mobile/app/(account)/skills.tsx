export { SkillsScreen as default } from '../../src/features/skills/SkillsScreen';
