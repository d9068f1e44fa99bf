import type { CvLine } from '@kerteriz/shared/cv';
import type { Language } from '@kerteriz/shared/locale';
import {
  LINKEDIN_LIMITS,
  type ProfileSection,
  type ProfileTexts,
  type SectionAudit,
} from '@kerteriz/shared/profile-audit';
import { CAREER_WORDING } from '../../locales/career.ts';
import { PROFILE_WORDING } from '../../locales/profileWording.ts';
import { createFactGuard, findInventedFacts } from '../fact-guard/index.ts';
import { DRAFT_WRITERS } from './drafts.ts';
import { readProfileFacts } from './profileFacts.ts';
import { scoreSection } from './scoreSection.ts';

export type SectionAudits = Record<ProfileSection, SectionAudit>;

export interface AuditedProfile {
  audits: SectionAudits;
  /** Returns `audits` with each rewording that is faithful to its draft, fits the limit and scores no lower. */
  applyRewordings(rewordings: ProfileTexts): SectionAudits;
}

/** Above this score, a rewrite would only trade the user's voice for a template's. */
const SUFFICIENT_SCORE = 90;

function mapSections(getAudit: (section: ProfileSection) => SectionAudit): SectionAudits {
  return { headline: getAudit('headline'), about: getAudit('about'), activity: getAudit('activity') };
}

/** The fixed phrases of the drafts state nothing about the user, so they count as evidence. */
export function listEvidence(texts: ProfileTexts, cvLines: CvLine[], language: Language): string[] {
  const { postOpening, ...fixedPhrases } = PROFILE_WORDING[language];
  const userTexts = [...Object.values(texts), ...cvLines.map(({ text }) => text)];
  return [...userTexts, ...Object.values(fixedPhrases), postOpening(undefined), CAREER_WORDING[language].connectives];
}

/** Scores each section and rewrites it from the pasted text and the CV. Reasons are in `language`. */
export function auditProfile(texts: ProfileTexts, cvLines: CvLine[], language: Language): AuditedProfile {
  const facts = readProfileFacts(texts, cvLines, language);
  const findInventions = createFactGuard(listEvidence(texts, cvLines, facts.language));
  const isFaithful = (text: string): boolean => findInventions(text).length === 0;

  const audits = mapSections((section) => {
    const original = texts[section];
    const { score, reasons } = scoreSection(section, original, facts, language);
    const rewrite = DRAFT_WRITERS[section]({ texts, facts, isFaithful });
    const rewriteScore = scoreSection(section, rewrite, facts, language).score;
    const isOriginalBest =
      original !== '' &&
      original.length <= LINKEDIN_LIMITS[section] &&
      score >= Math.min(rewriteScore, SUFFICIENT_SCORE);
    return {
      original,
      score,
      reasons,
      ...(isOriginalBest ? { rewrite: original, rewriteScore: score } : { rewrite, rewriteScore }),
    };
  });

  const applyRewordings = (rewordings: ProfileTexts): SectionAudits =>
    mapSections((section) => {
      const audit = audits[section];
      const rewrite = rewordings[section].trim();
      if (
        !rewrite ||
        rewrite.length > LINKEDIN_LIMITS[section] ||
        findInventedFacts(rewrite, [audit.rewrite]).length > 0
      )
        return audit;
      const rewriteScore = scoreSection(section, rewrite, facts, language).score;
      return rewriteScore >= audit.rewriteScore ? { ...audit, rewrite, rewriteScore } : audit;
    });
  return { audits, applyRewordings };
}
