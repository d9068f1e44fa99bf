import { formatList, type Language } from '@kerteriz/shared/locale';
import { CAREER_WORDING } from '../../locales/career.ts';
import { formatInlineLabel } from '../jobs/inlineTerms.ts';
import type { Keyword } from '../keywords/index.ts';
import type { Achievement, CareerFacts } from './careerFacts.ts';

export function formatSkillList(skills: Keyword[], language: Language): string {
  const labels = skills.map((skill) => formatInlineLabel(skill, language));
  return formatList(labels, language);
}

function composeParagraph(introduction: string, achievements: Achievement[]): string {
  const texts = [introduction, ...achievements.map(({ text }) => text)];
  return texts.join(achievements.every(({ isSentence }) => isSentence) ? ' ' : '\n• ');
}

/**
 * Returns a paragraph on a graduate's degree, one on the latest job, and one for each other job among
 * `achievements`, so that every result stays with the job that it came from.
 */
export function describeCareer(
  { position: latestPosition, education, language }: CareerFacts,
  achievements: Achievement[],
): string[] {
  const wording = CAREER_WORDING[language];
  const achievementsByPosition = Map.groupBy(achievements, ({ position }) => position);
  const positions = new Set([...(latestPosition ? [latestPosition] : []), ...achievementsByPosition.keys()]);
  const paragraphs = Array.from(positions, (position) =>
    composeParagraph(
      position ? wording.position(position) : wording.otherWork,
      achievementsByPosition.get(position) ?? [],
    ),
  );
  if (!education) return paragraphs;
  return [wording.education([education.title, education.organization].filter(Boolean).join(', ')), ...paragraphs];
}
