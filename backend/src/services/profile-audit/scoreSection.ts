import type { Language } from '@kerteriz/shared/locale';
import type { AuditReason, ProfileSection } from '@kerteriz/shared/profile-audit';
import clamp from 'lodash/clamp.js';
import differenceBy from 'lodash/differenceBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { AUDIT_MESSAGES, type CritiqueValues } from '../../locales/profileAudit.ts';
import type { CareerFacts } from '../coach/careerFacts.ts';
import { formatQuotes } from '../coach/quotes.ts';
import { MEASURES, SECTION_CHECKS } from './checks.ts';
import { getHeadlinePosition } from './profileFacts.ts';
import type { TextFeatures } from './textFeatures.ts';

function collectCritiqueValues(features: TextFeatures, facts: CareerFacts, language: Language): CritiqueValues {
  const quoteTexts = (...texts: (string | undefined)[]): string =>
    formatQuotes(
      texts.flatMap((text) => text ?? []),
      language,
    );
  const unusedSkills = differenceBy(facts.skills, features.skills, 'id');
  const unusedResult = facts.achievements.find(
    ({ text, resultRank }) => resultRank > 0 && !features.text.includes(text),
  );
  return {
    opening: quoteTexts(features.sentences[0]?.text ?? features.text),
    cliches: quoteTexts(...features.sentences.flatMap(({ cliches }) => cliches)),
    title: quoteTexts(getHeadlinePosition(facts)?.title),
    unusedSkills: quoteTexts(...unusedSkills.map(({ label }) => label[facts.language])),
    // Truncation could remove the figure.
    unusedResult: unusedResult ? `“${unusedResult.text}”` : '',
    skillCount: features.skills.length,
    resultCount: features.resultCount,
  };
}

/** Scores a section from 0 to 100, with reasons in `language`. */
export function scoreSection(
  section: ProfileSection,
  features: TextFeatures,
  facts: CareerFacts,
  language: Language,
): { score: number; reasons: AuditReason[] } {
  const messages = AUDIT_MESSAGES[language];
  if (!features.text)
    return {
      score: 0,
      reasons: [{ label: messages.emptyLabel, points: 0, maxPoints: 100, problem: messages.empty[section] }],
    };

  const values = collectCritiqueValues(features, facts, language);
  const reasons = SECTION_CHECKS[section].map(([name, maxPoints]) => {
    const points = Math.round(clamp(Number(MEASURES[name](features, facts)), 0, 1) * maxPoints);
    const [label, critique, fix] = messages.checks[name](values);
    return { label, points, maxPoints, problem: points < maxPoints ? { critique, fix } : null };
  });
  return { score: sumBy(reasons, 'points'), reasons: sortBy(reasons, ({ points, maxPoints }) => points - maxPoints) };
}
