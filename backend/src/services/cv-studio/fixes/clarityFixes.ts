import type { ReadabilityIssue } from '@kerteriz/shared/cv-studio';
import type { Language } from '@kerteriz/shared/locale';
import { splitWords, toLowerCase } from '@kerteriz/shared/text';
import { CV_ADVICE } from '../../../locales/cvStudio.ts';
import { measureReplacementGain } from '../scoreGain.ts';
import type { LineFacts } from '../scoring/lineFacts.ts';
import { findRemovedPhrases, isOnlyPraise, MAX_BULLET_WORD_COUNT } from '../wording/diagnoseLine.ts';
import { PHRASES, TURKISH } from '../wording/lexicon.ts';
import { hasNumberOrName, splitSentences } from '../wording/sentences.ts';
import { findPassiveVerb } from '../wording/turkishPassive.ts';
import {
  createFixDraft,
  findBulletRewrite,
  formatQuote,
  MAX_FIXES_PER_KIND,
  punctuateBullets,
  type FixDraft,
  type ScoredCv,
} from './fixDraft.ts';
import { composeSummary } from './summary.ts';

/** Returns the verb that `rewrite` brings in, with its noun when the two form a Turkish compound verb. */
function findNewVerb(text: string, rewrite: string, language: Language): string | undefined {
  const newWords = splitWords(findRemovedPhrases(rewrite, text).join(' '));
  if (language === 'en') return newWords[0];
  const verb = newWords.at(-1) ?? '';
  const words = splitWords(rewrite);
  const noun = words[words.lastIndexOf(verb) - 1] ?? '';
  const isCompound =
    /^(ett|edi|old|oluy)/.test(verb) ||
    TURKISH.bareObjects.includes(noun) ||
    TURKISH.verbs.some((stem) => stem.startsWith(`${noun} `) && `${noun} ${verb}`.startsWith(stem));
  return isCompound ? `${noun} ${verb}` : verb;
}

function buildDutyAdvice(cv: ScoredCv, text: string, phrase: string, rewrite: string | null): string {
  const advice = CV_ADVICE[cv.adviceLanguage];
  const quote = formatQuote(phrase, cv.language);
  const newVerb = rewrite && findNewVerb(text, rewrite, cv.language);
  if (!newVerb) return advice.dutyRewording(quote);
  const verb = formatQuote(newVerb, cv.language);
  if (cv.language === 'en') return advice.dutyWording(quote, verb);
  if (findPassiveVerb(phrase)) return advice.passive(quote, verb);
  return rewrite.includes(phrase) ? advice.missingVerb(quote, verb) : advice.dutyWording(quote, verb);
}

function buildAdvice(
  cv: ScoredCv,
  { line, diagnosis, isBullet }: LineFacts,
  issue: ReadabilityIssue,
  rewrite: string | null,
): string {
  const advice = CV_ADVICE[cv.adviceLanguage];
  const phrase = diagnosis?.quote ?? line.text;
  const quote = formatQuote(phrase, cv.language);
  if (issue === 'duplicate') return advice.duplicate;
  if (issue === 'unneeded' && isBullet) return advice.catchAllDuty;
  if (issue === 'tooLong') {
    const wordCount = splitWords(line.text).length;
    if (rewrite && wordCount <= MAX_BULLET_WORD_COUNT) return advice.dutyList(splitSentences(rewrite).length);
    return rewrite ? advice.paragraph(wordCount) : advice.longSentence(wordCount, MAX_BULLET_WORD_COUNT);
  }
  if (issue === 'dutyWording') return buildDutyAdvice(cv, line.text, phrase, rewrite);
  const plainWords = issue === 'wordy' && PHRASES[cv.language].replacements.get(toLowerCase(phrase, cv.language));
  return plainWords ? advice.inflated(quote, formatQuote(plainWords, cv.language)) : advice[issue](quote);
}

/** A composed summary may replace a line with no number, name or list of skills, so that no fact is dropped. */
function isReplaceableSummary(cv: ScoredCv, { line, diagnosis, keywordIds }: LineFacts): boolean {
  const summaryLines = cv.lines.filter(({ section, kind }) => section === 'summary' && kind !== 'heading');
  if (summaryLines.length > 1 || keywordIds.length > 1 || splitSentences(line.text).some(hasNumberOrName)) return false;
  return splitSentences(diagnosis?.rewrite ?? line.text).length === 1 || isOnlyPraise(line.text, cv.language);
}

function findRewrite(cv: ScoredCv, lineFacts: LineFacts): string | null {
  if (lineFacts.isBullet) return findBulletRewrite(cv, lineFacts);
  return (isReplaceableSummary(cv, lineFacts) ? composeSummary(cv) : null) ?? lineFacts.diagnosis?.rewrite ?? null;
}

/** Returns the points that the CV gains once the user's own wording clears the line's issue. */
function measureRewordingGain(cv: ScoredCv, lineFacts: LineFacts): number {
  return measureReplacementGain(cv, lineFacts, { ...lineFacts, diagnosis: null });
}

function draftClarityFix(cv: ScoredCv, lineFacts: LineFacts, issue: ReadabilityIssue): FixDraft {
  const { line } = lineFacts;
  const isRemoval = issue === 'duplicate' || issue === 'unneeded';
  const rewrite = isRemoval ? null : findRewrite(cv, lineFacts);
  const fields = {
    rule: issue,
    kind: 'clarity',
    advice: buildAdvice(cv, lineFacts, issue, rewrite),
    suggestion: line.text,
  } as const;
  if (isRemoval) return createFixDraft(cv, line, { ...fields, operation: { type: 'remove' } });

  if (!rewrite)
    return createFixDraft(cv, line, { ...fields, hasRewrite: false, scoreGain: measureRewordingGain(cv, lineFacts) });
  return createFixDraft(cv, line, {
    ...fields,
    suggestion: lineFacts.isBullet ? punctuateBullets(cv, rewrite) : rewrite,
  });
}

/** Returns one fix for each readability finding. */
export function draftClarityFixes(cv: ScoredCv): FixDraft[] {
  const issuesByLineId = new Map(
    cv.atsScore.readability.slice(0, MAX_FIXES_PER_KIND).map(({ lineId, issue }) => [lineId, issue]),
  );
  return cv.facts.flatMap((lineFacts) => {
    const issue = issuesByLineId.get(lineFacts.line.id);
    return issue ? draftClarityFix(cv, lineFacts, issue) : [];
  });
}
