import type { CvLine } from '@kerteriz/shared/cv';
import { ATS_WEIGHTS } from '@kerteriz/shared/cv-studio';
import type { Language } from '@kerteriz/shared/locale';
import { foldText, splitWords } from '@kerteriz/shared/text';
import sortBy from 'lodash/sortBy.js';
import { CV_ADVICE, CV_WORDING } from '../../../locales/cvStudio.ts';
import { formatInlineLabel } from '../../jobs/inlineTerms.ts';
import { getCoreKeywords, getImpliedKeywordIds, getKeyword, type Keyword } from '../../keywords/index.ts';
import { measureGain } from '../scoreGain.ts';
import { listDistinctBullets } from '../scoring/bullets.ts';
import { isBodyLine, type LineFacts } from '../scoring/lineFacts.ts';
import { insertIntoSentence } from '../wording/insertion.ts';
import { appendNote, removeFinalPunctuation, splitSentences } from '../wording/sentences.ts';
import {
  createFixDraft,
  getCorrectedText,
  isRepeatedBullet,
  punctuateBullets,
  type FixDraft,
  type ScoredCv,
} from './fixDraft.ts';
import { findNumberSubjects } from './numberSubjects.ts';

const MAX_KEYWORD_FIX_COUNT = 3;
/** Tools so common that naming them in a bullet only pads it. */
const COMMON_TOOL_IDS = ['git', 'github', 'html', 'css'];
const MAX_BULLET_PLACEMENT_COUNT = 10;
const SPECIALIST_RATIO = 4;
const STEM_LENGTH = 5;
const GENERIC_STEM_PATTERN =
  /yonet|manag|anal[iy]|surec|takib|finan|devel|gelis|s[iy]ste|desig|tasar|satis|sales|marke|pazar|muste|custo|tedar|suppl|hazir|planl|plann|perfo/;
const KEYWORD_PHRASE_PATTERN = / (kullanarak|kapsamında|using|under|as part of|reaching|serving) /;

interface Placement {
  line: CvLine;
  suggestion: string;
}

/** Works the keyword into a bullet of one sentence. Returns null when no rule is safe or the bullet has such a phrase. */
function insertKeyword(text: string, keyword: Keyword, language: Language): string | null {
  if (KEYWORD_PHRASE_PATTERN.test(text) || splitSentences(text).length > 1) return null;
  const phraseName = keyword.category === 'tool' || keyword.category === 'standard' ? keyword.category : 'skill';
  const adverbials = CV_WORDING[language].keywordPhrases[phraseName](formatInlineLabel(keyword, language));
  return insertIntoSentence(
    text,
    language,
    (inserter, statement) =>
      adverbials.map((adverbial) => inserter.insertAdverbial(statement, adverbial)).find(Boolean) ?? null,
  );
}

function addKeywordToBullet(text: string, keyword: Keyword, language: Language): string {
  return insertKeyword(text, keyword, language) ?? appendNote(text, formatInlineLabel(keyword, language));
}

/** A plain list gets one more item. A list with categories or levels gets a new line, which claims neither. */
function listSkillPlacements({ lines, language }: ScoredCv, { label }: Keyword): Placement[] {
  const skillLines = lines.filter((line) => line.section === 'skills' && isBodyLine(line));
  const line = skillLines.at(-1);
  if (!line) return [];
  const separator = skillLines.length === 1 && !line.text.includes(':') ? /, | [|·•] /.exec(line.text)?.[0] : undefined;
  const suggestion = separator
    ? removeFinalPunctuation(line.text) + separator + label[language]
    : `${line.text}\n${label[language]}`;
  return [{ line, suggestion }];
}

/** Returns true when the bullet's subject usually involves the keyword, or the two share a distinctive word stem. */
function isRelated({ line, contentKey }: LineFacts, keyword: Keyword, language: Language): boolean {
  const impliedIds = getImpliedKeywordIds(keyword.id);
  const [subject] = findNumberSubjects(line.text, language);
  if (subject?.relatedKeywords.some((id) => impliedIds.includes(id))) return true;
  const stems = splitWords(foldText(keyword.label[language])).map((word) => word.slice(0, STEM_LENGTH));
  return stems.some(
    (stem) => stem.length === STEM_LENGTH && !GENERIC_STEM_PATTERN.test(stem) && ` ${contentKey}`.includes(` ${stem}`),
  );
}

/** Returns the lines that could take the keyword, and the one to propose when a line is clearly apt. */
function listPlacements(
  cv: ScoredCv,
  keyword: Keyword,
  isMissing: boolean,
): { candidates: Placement[]; proposal: Placement | undefined } {
  const skillPlacements = isMissing ? listSkillPlacements(cv, keyword) : [];
  // A bullet that only the user can reword is left out, since a note at its end would hide its issue.
  const bullets = listDistinctBullets(cv.facts)
    .filter(
      ({ diagnosis, isKeywordList }) =>
        keyword.category !== 'certificate' && !isKeywordList && diagnosis?.rewrite !== null,
    )
    .slice(0, MAX_BULLET_PLACEMENT_COUNT);
  const bulletPlacements = bullets.map((bullet) => ({
    line: bullet.line,
    suggestion: punctuateBullets(cv, addKeywordToBullet(getCorrectedText(cv, bullet), keyword, cv.language)),
  }));
  const relatedIndex = bullets.findIndex(
    (bullet) =>
      !isRepeatedBullet(cv, bullet) &&
      isRelated(bullet, keyword, cv.language) &&
      insertKeyword(getCorrectedText(cv, bullet), keyword, cv.language),
  );
  return {
    candidates: [...bulletPlacements, ...skillPlacements],
    proposal: bulletPlacements[relatedIndex] ?? skillPlacements[0],
  };
}

function draftKeywordFix(cv: ScoredCv, keyword: Keyword, namingLine: CvLine | undefined): FixDraft[] {
  const { candidates, proposal } = listPlacements(cv, keyword, !namingLine);
  const line = proposal?.line ?? namingLine;
  if (!line || candidates.length === 0) return [];

  const label = keyword.label[cv.language];
  const placements = candidates.map(({ line: { id: lineId }, suggestion }) => ({
    lineId,
    suggestion,
    scoreGain: measureGain(cv, { operation: { type: 'replace' }, lineId, text: suggestion }),
  }));
  const gains = placements.filter(({ lineId }) => !proposal || lineId === line.id).map(({ scoreGain }) => scoreGain);
  const fix = createFixDraft(cv, line, {
    rule: `keyword:${keyword.id}`,
    isAboutLine: false,
    kind: 'keyword',
    advice: CV_ADVICE[cv.adviceLanguage][namingLine ? 'listedKeyword' : 'missingKeyword'](label),
    suggestion: proposal?.suggestion ?? line.text,
    keyword: { id: keyword.id, label, placements },
    hasRewrite: proposal !== undefined,
    scoreGain: Math.min(...gains),
  });
  return [fix];
}

/** The function's usual keywords do not suit a CV whose backed keywords are nearly all from a niche. */
function isSpecialistCv({ atsScore, jobFunction }: ScoredCv): boolean {
  const coreIds = getCoreKeywords(jobFunction).map(({ id }) => id);
  const backedItems = atsScore.keywords.items.filter(({ status }) => status === 'backed');
  const coreCount = backedItems.filter(({ id }) => coreIds.includes(id)).length;
  return backedItems.length - coreCount >= SPECIALIST_RATIO * (coreCount + 1);
}

/** Offers the skills that the CV claims with no backing, then those that it lacks. The user confirms each one. */
export function draftKeywordFixes(cv: ScoredCv): FixDraft[] {
  if (cv.atsScore.points.keywords === ATS_WEIGHTS.keywords) return [];
  const claims = cv.facts.filter(({ line }) => line.section === 'skills' || line.section === 'summary');
  const candidates = cv.atsScore.keywords.items.flatMap(({ id, status }) => {
    const keyword = getKeyword(id);
    const namingLine = claims.findLast(({ keywordIds }) => keywordIds.includes(id))?.line;
    const isAddable = keyword && keyword.category !== 'language' && keyword.category !== 'field';
    const isListedCommonTool = namingLine && COMMON_TOOL_IDS.includes(id);
    return isAddable && !isListedCommonTool && status === (namingLine ? 'listed' : 'missing')
      ? [{ keyword, namingLine }]
      : [];
  });
  const isSpecialist = isSpecialistCv(cv);
  const fixes = candidates
    .filter(({ namingLine }) => namingLine || !isSpecialist)
    .slice(0, MAX_KEYWORD_FIX_COUNT)
    .flatMap(({ keyword, namingLine }) => draftKeywordFix(cv, keyword, namingLine));
  // One question at a time: the next keyword joins the queue once this one is in the CV.
  return sortBy(fixes, [
    ({ scoreGain }) => scoreGain <= 0,
    ({ hasRewrite }) => !hasRewrite,
    ({ scoreGain }) => -scoreGain,
  ]).map((fix, index) => ({
    ...fix,
    isOptional: index > 0 || fix.scoreGain <= 0,
  }));
}
