import type { CvLine } from '@kerteriz/shared/cv';
import type { JobCondition, JobVerdict } from '@kerteriz/shared/jobs';
import { formatList, type Language } from '@kerteriz/shared/locale';
import { truncateText } from '@kerteriz/shared/text';
import { JOB_VERDICT_MESSAGES } from '../../locales/jobVerdicts.ts';
import { getImpliedKeywordIds, getKeyword } from '../keywords/index.ts';
import { formatInlineTerm } from './inlineTerm.ts';
import { calculateMatchScore, type KeywordEvidence } from './keywordMatch.ts';

const MIN_APPLY_SCORE = 80;
const MIN_TAILOR_SCORE = 35;
/** With a required condition unmet or every required skill missing, only a match this strong is worth an application. */
const MIN_EXCEPTION_SCORE = 60;
const MAX_NAMED_KEYWORD_COUNT = 3;
const MAX_QUOTE_LENGTH = 70;

interface VerdictInput {
  keywords: KeywordEvidence[];
  conditions: JobCondition[];
  cvLines: CvLine[];
  language: Language;
}

function formatTerms(keywords: KeywordEvidence[], language: Language): string {
  const terms = keywords.slice(0, MAX_NAMED_KEYWORD_COUNT).map((keyword) => formatInlineTerm(keyword, language));
  return formatList(terms, language);
}

/** Nearly every posting asks for a language and Office, so those alone say nothing about fit. */
function matchesOnlyGeneralSkills(keywords: KeywordEvidence[]): boolean {
  const specificKeywords = keywords.filter(
    ({ id }) => !id || (getKeyword(id)?.category !== 'language' && !getImpliedKeywordIds(id).includes('ms-office')),
  );
  return specificKeywords.length > 1 && specificKeywords.every(({ line }) => !line);
}

function isOnlyListed({ id, line }: KeywordEvidence): boolean {
  const category = getKeyword(id ?? '')?.category;
  return line?.section === 'skills' && category !== 'language' && category !== 'certificate';
}

/** Returns the most useful change to a CV that lacks no required keyword. */
function suggestImprovement({ keywords, conditions, cvLines, language }: VerdictInput): string {
  const { fixes } = JOB_VERDICT_MESSAGES[language];
  // Military service applies only to men, and a CV does not say who is one.
  const unstated = conditions.find(
    ({ kind, status, isPreferred }) =>
      status === 'not_stated' && !isPreferred && kind !== 'military' && kind !== 'residence',
  );
  if (unstated) return fixes.stateCondition(unstated.label);

  const listedKeyword = keywords.find(isOnlyListed);
  if (listedKeyword) return fixes.proveKeyword(listedKeyword.term);

  const bullet = keywords.find(({ line }) => line?.kind === 'bullet')?.line;
  const firstBullet = cvLines.find(({ kind, entryId }) => kind === 'bullet' && entryId === bullet?.entryId);
  if (bullet && bullet !== firstBullet)
    return fixes.moveBullet(truncateText(bullet.text.replace(/\.$/, ''), MAX_QUOTE_LENGTH));
  return fixes.openLetter(
    formatTerms(
      keywords.filter(({ line }) => line),
      language,
    ),
  );
}

/** Decides whether to apply, and names the one thing to do about it. */
export function createVerdict(input: VerdictInput): JobVerdict {
  const { conditions, cvLines, language } = input;
  const keywords = input.keywords.filter(({ importance }) => importance !== 'alternative');
  const { texts, fixes } = JOB_VERDICT_MESSAGES[language];
  if (keywords.length === 0) return { decision: 'undecided', text: texts.noKeywords, fix: fixes.pasteWholePosting };
  if (cvLines.length === 0)
    return { decision: 'undecided', text: texts.noCv(formatTerms(keywords, language)), fix: fixes.addCv };

  const score = calculateMatchScore(keywords);
  const missing = keywords.filter(({ line }) => !line);
  const missingRequired = missing.filter(({ importance }) => importance === 'required');
  const [unmet, secondUnmet] = conditions.filter(({ status, isPreferred }) => status === 'unmet' && !isPreferred);

  const required = keywords.filter(({ importance }) => importance === 'required');
  const lacksCoreSkills =
    matchesOnlyGeneralSkills(keywords) || (score < MIN_EXCEPTION_SCORE && matchesOnlyGeneralSkills(required));

  if (score < MIN_TAILOR_SCORE || lacksCoreSkills) {
    const text = texts.lowMatch(keywords.length - missing.length, keywords.length);
    return { decision: 'skip', text, fix: fixes.addOrMoveOn(formatTerms(missing, language)) };
  }
  if (unmet) {
    return score < MIN_EXCEPTION_SCORE || secondUnmet
      ? { decision: 'skip', text: texts.blockingCondition(unmet), fix: fixes.correctOrMoveOn }
      : { decision: 'tailor', text: texts.riskyCondition(unmet), fix: fixes.askAboutCondition };
  }
  if (missingRequired.length > 0) {
    return {
      decision: 'tailor',
      text: texts.missingRequired(formatTerms(missingRequired, language)),
      fix: fixes.addIfTrue,
    };
  }
  return score < MIN_APPLY_SCORE
    ? { decision: 'tailor', text: texts.missingOptional(formatTerms(missing, language)), fix: fixes.addIfTrue }
    : {
        decision: 'apply',
        text: texts.strongMatch(keywords.length - missing.length, keywords.length),
        fix: suggestImprovement(input),
      };
}
