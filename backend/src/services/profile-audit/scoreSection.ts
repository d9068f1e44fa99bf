import type { Language } from '@kerteriz/shared/locale';
import { BLANK_PATTERN, type AuditReason, type ProfileSection } from '@kerteriz/shared/profile-audit';
import clamp from 'lodash/clamp.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { AUDIT_MESSAGES, type CritiqueValues } from '../../locales/profileAudit.ts';
import type { CareerFacts } from '../coach/careerFacts.ts';
import { formatQuotes } from '../coach/quotes.ts';
import { MEASURES, SECTION_CHECKS } from './checks.ts';
import { measureText, type TextFeatures } from './textFeatures.ts';

function collectCritiqueValues(features: TextFeatures, facts: CareerFacts, language: Language): CritiqueValues {
  const quote = (...texts: (string | undefined)[]): string =>
    formatQuotes(
      texts.flatMap((text) => text ?? []),
      language,
    );
  const unusedSkills = facts.skills.filter((skill) => !features.skills.includes(skill));
  const unusedResult = facts.achievements.find(
    ({ text, isQuantified }) => isQuantified && !features.text.includes(text),
  );
  return {
    opening: quote(features.sentences[0] ?? features.text),
    cliches: quote(...features.cliches),
    title: quote(facts.position?.title),
    unusedSkills: quote(...unusedSkills.map(({ label }) => label[facts.language])),
    unusedResult: quote(unusedResult?.text),
    skillCount: features.skills.length,
    resultCount: features.quantifiedSentenceCount,
  };
}

/** Scores `text` from 0 to 100, with reasons in `language`. */
export function scoreSection(
  section: ProfileSection,
  text: string,
  facts: CareerFacts,
  language: Language,
): { score: number; reasons: AuditReason[] } {
  const messages = AUDIT_MESSAGES[language];
  if (!text)
    return {
      score: 0,
      reasons: [{ label: messages.emptyLabel, points: 0, maxPoints: 100, problem: messages.empty[section] }],
    };

  // A blank earns nothing until the user fills it in.
  const features = measureText(text.replace(BLANK_PATTERN, ''), facts.language);
  const values = collectCritiqueValues(features, facts, language);
  const reasons = SECTION_CHECKS[section].map(([name, maxPoints]) => {
    const points = Math.round(clamp(Number(MEASURES[name](features, facts)), 0, 1) * maxPoints);
    const [label, critique, fix] = messages.checks[name](values);
    return { label, points, maxPoints, problem: points < maxPoints ? { critique, fix } : null };
  });
  return { score: sumBy(reasons, 'points'), reasons: sortBy(reasons, ({ points, maxPoints }) => points - maxPoints) };
}
