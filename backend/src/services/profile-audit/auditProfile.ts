import type { CvLine } from '@kerteriz/shared/cv';
import type { Language } from '@kerteriz/shared/locale';
import {
  BLANK_PATTERN,
  findBlanks,
  LINKEDIN_LIMITS,
  type ProfileSection,
  type ProfileTexts,
  type SectionAudit,
} from '@kerteriz/shared/profile-audit';
import { isFaithfulRewording } from '../fact-guard/index.ts';
import { draftAbout } from './drafts/about.ts';
import { draftHeadline } from './drafts/headline.ts';
import { draftPost } from './drafts/post.ts';
import { readProfileFacts } from './profileFacts.ts';
import { removePageChrome } from './removePageChrome.ts';
import { scoreSection } from './scoreSection.ts';
import { measureText } from './textFeatures.ts';

type SectionAudits = Record<ProfileSection, SectionAudit>;

interface AuditedProfile {
  audits: SectionAudits;
  /** Returns `audits` with each rewording that is faithful to its draft, fits the limit and scores no lower. */
  applyRewordings(rewordings: ProfileTexts): SectionAudits;
}

const DRAFT_WRITERS = { headline: draftHeadline, about: draftAbout, activity: draftPost };
/** A section with at least this score keeps the user's wording. */
const SUFFICIENT_SCORE = 90;

function mapSections<Value>(getValue: (section: ProfileSection) => Value): Record<ProfileSection, Value> {
  return { headline: getValue('headline'), about: getValue('about'), activity: getValue('activity') };
}

/** Scores each section and rewrites it from the pasted text and the CV. Reasons are in `language`. */
export function auditProfile(texts: ProfileTexts, cvLines: CvLine[], language: Language): AuditedProfile {
  const features = mapSections((section) => measureText(removePageChrome(texts[section])));
  const facts = readProfileFacts(features, cvLines, language);
  // A blank scores no points until the user fills it in.
  const scoreRewrite = (section: ProfileSection, rewrite: string): number =>
    scoreSection(section, measureText(rewrite.replace(BLANK_PATTERN, '')), facts, language).score;

  const audits = mapSections((section): SectionAudit => {
    const original = features[section].text;
    const { score, reasons } = scoreSection(section, features[section], facts, language);
    const unchangedAudit = { original, score, reasons, rewrite: original, rewriteScore: score };
    const isPublishable = original !== '' && original.length <= LINKEDIN_LIMITS[section];
    if (isPublishable && score >= SUFFICIENT_SCORE) return unchangedAudit;

    const rewrite = DRAFT_WRITERS[section](features, facts);
    const rewriteScore = scoreRewrite(section, rewrite);
    const isImprovement = rewriteScore > score || (rewriteScore === score && findBlanks(rewrite).length > 0);
    return isPublishable && !isImprovement ? unchangedAudit : { ...unchangedAudit, rewrite, rewriteScore };
  });

  const applyRewordings = (rewordings: ProfileTexts): SectionAudits =>
    mapSections((section) => {
      const audit = audits[section];
      const rewrite = rewordings[section].trim();
      if (!rewrite || rewrite.length > LINKEDIN_LIMITS[section]) return audit;
      if (!isFaithfulRewording(rewrite, audit.rewrite)) return audit;
      const rewriteScore = scoreRewrite(section, rewrite);
      return rewriteScore >= audit.rewriteScore ? { ...audit, rewrite, rewriteScore } : audit;
    });
  return { audits, applyRewordings };
}
