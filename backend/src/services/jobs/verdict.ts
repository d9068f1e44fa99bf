import type { CvLine } from '@kerteriz/shared/cv';
import type { JobCondition, JobVerdict } from '@kerteriz/shared/jobs';
import type { Language } from '@kerteriz/shared/locale';
import { truncateText } from '@kerteriz/shared/text';
import chunk from 'lodash/chunk.js';
import sortBy from 'lodash/sortBy.js';
import { JOB_VERDICT_MESSAGES } from '../../locales/jobVerdicts.ts';
import { listUnmetConditions } from './checkConditions.ts';
import { formatTermGroups, MAX_NAMED_TERM_COUNT } from './inlineTerms.ts';
import { calculateMatchScore, getCategory, isGeneralSkill, listGaps, type KeywordEvidence } from './keywordMatch.ts';

const MIN_APPLY_SCORE = 80;
const MIN_TAILOR_SCORE = 35;
/** With a required condition unmet or every required skill missing, only a match this strong is worth an application. */
const MIN_EXCEPTION_SCORE = 60;
const MAX_QUOTE_LENGTH = 70;

interface VerdictInput {
  keywords: KeywordEvidence[];
  conditions: JobCondition[];
  cvLines: CvLine[];
  language: Language;
}

function matchesOnlyGeneralSkills(keywords: KeywordEvidence[]): boolean {
  const specificKeywords = keywords.filter((keyword) => !isGeneralSkill(keyword));
  return listGaps(specificKeywords).length > 1 && specificKeywords.every(({ line }) => !line);
}

/** Returns true when the keywords alone are a reason not to apply. */
export function isPoorMatch(keywords: KeywordEvidence[]): boolean {
  const score = calculateMatchScore(keywords);
  const required = keywords.filter(({ importance }) => importance === 'required');
  return (
    score < MIN_TAILOR_SCORE ||
    matchesOnlyGeneralSkills(keywords) ||
    (score < MIN_EXCEPTION_SCORE && matchesOnlyGeneralSkills(required))
  );
}

function isOnlyListed(keyword: KeywordEvidence): boolean {
  return keyword.line?.section === 'skills' && !isGeneralSkill(keyword) && getCategory(keyword) !== 'certificate';
}

/** Returns the most useful change to a CV that lacks no required keyword. */
function suggestImprovement({ keywords, conditions, cvLines, language }: VerdictInput): string {
  const { fixes } = JOB_VERDICT_MESSAGES[language];
  // Military service applies only to men, and a CV does not say who is one.
  const unstated = conditions.find(
    ({ kind, status, isPreferred }) => status === 'not_stated' && !isPreferred && kind !== 'military',
  );
  if (unstated) return fixes.stateCondition(unstated.label);

  const listedKeyword = keywords.find(isOnlyListed);
  if (listedKeyword) return fixes.proveKeyword(listedKeyword.term);

  const matched = sortBy(keywords, isGeneralSkill).filter(({ line }) => line);
  const bullet = matched.find(({ line }) => line?.kind === 'bullet' && line.entryId)?.line;
  const firstBullet = cvLines.find(({ kind, entryId }) => kind === 'bullet' && entryId === bullet?.entryId);
  if (bullet && bullet !== firstBullet)
    return fixes.moveBullet(truncateText(bullet.text.replace(/\.$/, ''), MAX_QUOTE_LENGTH));
  return fixes.openLetter(formatTermGroups(chunk(matched, 1), language));
}

/** Decides whether to apply, and names the one thing to do about it. */
export function createVerdict(input: VerdictInput): JobVerdict {
  const { conditions, cvLines, language } = input;
  const keywords = input.keywords.filter(({ importance }) => importance !== 'alternative');
  const { texts, fixes } = JOB_VERDICT_MESSAGES[language];
  const [unmet, secondUnmet] = listUnmetConditions(conditions);
  if (keywords.length === 0) {
    const fix = conditions.length > 0 ? fixes.compareConditions : fixes.pasteWholePosting;
    return { decision: 'undecided', text: texts.noKeywords, fix };
  }

  const gaps = listGaps(keywords);
  const gapTerms = formatTermGroups(gaps, language);
  if (cvLines.length === 0) return { decision: 'undecided', text: texts.noCv(gapTerms), fix: fixes.addCv };

  const score = calculateMatchScore(keywords);
  const matchedCount = keywords.filter(({ line }) => line).length;
  if (isPoorMatch(keywords)) {
    const text = score < MIN_TAILOR_SCORE ? texts.lowMatch(matchedCount, keywords.length) : texts.noCoreSkills;
    return { decision: 'skip', text, fix: fixes.addOrMoveOn(gapTerms) };
  }
  if (unmet) {
    return score < MIN_EXCEPTION_SCORE || secondUnmet
      ? { decision: 'skip', text: texts.blockingCondition(unmet), fix: fixes.correctOrMoveOn }
      : { decision: 'tailor', text: texts.riskyCondition(unmet), fix: fixes.askAboutCondition };
  }

  const requiredGaps = gaps.filter(([{ importance }]) => importance === 'required');
  if (requiredGaps.length > 0) {
    const terms = formatTermGroups(requiredGaps, language);
    const text =
      requiredGaps.length > MAX_NAMED_TERM_COUNT
        ? texts.manyMissing(terms, requiredGaps.length)
        : texts.missingRequired(terms);
    return { decision: 'tailor', text, fix: fixes.addIfTrue };
  }
  return score < MIN_APPLY_SCORE
    ? { decision: 'tailor', text: texts.missingOptional(gapTerms), fix: fixes.addIfTrue }
    : { decision: 'apply', text: texts.strongMatch(matchedCount, keywords.length), fix: suggestImprovement(input) };
}
