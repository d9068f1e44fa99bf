import type { CvLine } from '@kerteriz/shared/cv';
import { ATS_WEIGHTS, type KeywordEvidence } from '@kerteriz/shared/cv-studio';
import type { Language } from '@kerteriz/shared/locale';
import { foldText, splitWords, toLowerCase } from '@kerteriz/shared/text';
import sortBy from 'lodash/sortBy.js';
import { CV_ADVICE } from '../../../locales/cvStudio.ts';
import { getKeyword, type Keyword } from '../../keywords/index.ts';
import { listDistinctBullets } from '../scoring/bullets.ts';
import { isBodyLine, type LineFacts } from '../scoring/lineFacts.ts';
import { appendNote, removeFinalPunctuation } from '../wording/sentences.ts';
import { isCommonWord } from '../wording/turkishObjects.ts';
import { createFixDraft, getCorrectedText, type FixDraft, type ScoredCv } from './fixDraft.ts';
import { formatInlineLabel } from './summary.ts';

const MAX_KEYWORD_FIX_COUNT = 8;
const QUEUED_KEYWORD_FIX_COUNT = 2;
const MAX_BULLET_PLACEMENT_COUNT = 6;
const STEM_LENGTH = 5;

interface Placement {
  line: CvLine;
  suggestion: string;
}

function addKeywordToBullet(text: string, keyword: Keyword, language: Language): string {
  const label = formatInlineLabel(keyword, language);
  const isSimpleSentence = !/[,;(]|\. | (ile|using|with|in) |kullan/.test(text);
  if (keyword.category !== 'tool' || !isSimpleSentence) return appendNote(text, label);
  if (language === 'en') return `${removeFinalPunctuation(text)} using ${label}.`;
  if (!isCommonWord(text.split(' ')[0])) return appendNote(text, label);
  return `${label} kullanarak ${toLowerCase(text.charAt(0), 'tr')}${text.slice(1)}`;
}

/** A plain list gets one more item. A list with categories or levels gets a new line, which claims neither. */
function placeInSkills({ lines, language }: ScoredCv, { label }: Keyword): Placement[] {
  const skillLines = lines.filter((line) => line.section === 'skills' && isBodyLine(line));
  const line = skillLines.at(-1);
  if (!line) return [];
  const separator = skillLines.length === 1 && !line.text.includes(':') ? /, | [|·•] /.exec(line.text)?.[0] : undefined;
  const suggestion = separator
    ? removeFinalPunctuation(line.text) + separator + label[language]
    : `${line.text}\n${label[language]}`;
  return [{ line, suggestion }];
}

/** Returns true when the bullet shares a word stem with the keyword, other than "management" and its like. */
function isRelated({ contentKey }: LineFacts, label: string): boolean {
  const stems = splitWords(foldText(label)).map((word) => word.slice(0, STEM_LENGTH));
  return stems.some(
    (stem) =>
      stem.length === STEM_LENGTH &&
      !/yonet|manag|anal[iy]|surec|takib/.test(stem) &&
      ` ${contentKey}`.includes(` ${stem}`),
  );
}

function listPlacements(cv: ScoredCv, keyword: Keyword, { label, status }: KeywordEvidence): Placement[] {
  const skillPlacements = status === 'missing' ? placeInSkills(cv, keyword) : [];
  if (keyword.category === 'certificate') return skillPlacements;

  // A bullet that only the user can reword is left out, since a note at its end would hide its issue.
  const bullets = listDistinctBullets(cv.facts).filter(
    ({ diagnosis, isKeywordList }) => !isKeywordList && diagnosis?.rewrite !== null,
  );
  const bulletPlacements = sortBy(bullets, (bullet) => !isRelated(bullet, label))
    .slice(0, MAX_BULLET_PLACEMENT_COUNT)
    .map((bullet) => ({
      line: bullet.line,
      suggestion: addKeywordToBullet(getCorrectedText(cv, bullet), keyword, cv.language),
    }));
  return [...skillPlacements, ...bulletPlacements];
}

function draftKeywordFix(cv: ScoredCv, keyword: Keyword, evidence: KeywordEvidence): FixDraft[] {
  const candidates = listPlacements(cv, keyword, evidence);
  if (!candidates[0]) return [];
  const { id, label, status } = evidence;
  const placements = candidates.map(({ line, suggestion }) => ({
    lineId: line.id,
    suggestion,
    scoreGain: cv.measureGain({ operation: { type: 'replace' }, lineId: line.id, text: suggestion }),
  }));
  return [
    createFixDraft(cv, candidates[0].line, {
      rule: `keyword:${id}`,
      isAboutLine: false,
      kind: 'keyword',
      advice: CV_ADVICE[cv.adviceLanguage][status === 'listed' ? 'listedKeyword' : 'missingKeyword'](label),
      suggestion: candidates[0].suggestion,
      keyword: { id, label, placements },
    }),
  ];
}

/** Offers the keywords that the CV names with no backing, then those that it lacks. The user confirms each one. */
export function draftKeywordFixes(cv: ScoredCv): FixDraft[] {
  const candidates = cv.atsScore.keywords.items.flatMap((evidence) => {
    const keyword = getKeyword(evidence.id);
    const isAddable = keyword && keyword.category !== 'language' && keyword.category !== 'field';
    return isAddable && evidence.status !== 'backed' ? [{ keyword, evidence }] : [];
  });
  // Backing "Logo Tiger" also backs "Logo" and "ERP", which the user may never have written.
  const impliedIds = new Set(
    cv.facts.flatMap(({ keywordIds }) => keywordIds.flatMap((id) => getKeyword(id)?.parentIds ?? [])),
  );
  return sortBy(candidates, ({ evidence }) => evidence.status === 'missing')
    .filter(({ keyword }) => !impliedIds.has(keyword.id))
    .slice(0, MAX_KEYWORD_FIX_COUNT)
    .flatMap(({ keyword, evidence }) => draftKeywordFix(cv, keyword, evidence))
    .map((fix, index) => ({
      ...fix,
      isOptional: index >= QUEUED_KEYWORD_FIX_COUNT || cv.atsScore.points.keywords === ATS_WEIGHTS.keywords,
    }));
}
