import type { CvLine } from '@kerteriz/shared/cv';
import type { Language } from '@kerteriz/shared/locale';
import { detectLanguage, foldText, splitWords } from '@kerteriz/shared/text';
import sumBy from 'lodash/sumBy.js';
import { findKeywords, findKeywordsAndParaphrases } from '../../keywords/index.ts';
import { diagnoseBullet, diagnoseDetail, diagnoseSummary, type Diagnosis } from '../wording/diagnoseLine.ts';
import { splitSentences } from '../wording/sentences.ts';
import { isQuantified } from './quantification.ts';

/** What scoring needs to know about one line, apart from its neighbours. */
export interface LineFacts {
  line: CvLine;
  /** The line describes work done in a job, an internship or a project. */
  isBullet: boolean;
  /** The keywords that the line names. */
  keywordIds: string[];
  /** The line is little more than keywords, so it backs none of them wherever it stands. */
  isKeywordList: boolean;
  sentenceCount: number;
  quantifiedSentenceCount: number;
  diagnosis: Diagnosis | null;
  /** Equal for two bullets that say the same. Empty for other lines. */
  contentKey: string;
}

export type LineAnalyzer = (line: CvLine) => LineFacts;

const MIN_PARAGRAPH_WORD_COUNT = 5;
const MIN_KEYWORD_LIST_LENGTH = 6;

export function detectCvLanguage(lines: CvLine[]): Language {
  return detectLanguage(lines.map((line) => line.text).join('\n'));
}

export function isWorkLine({ section }: CvLine): boolean {
  return section === 'experience' || section === 'projects';
}

export function isBodyLine({ kind }: CvLine): boolean {
  return kind === 'bullet' || kind === 'text';
}

function isBulletLine(line: CvLine): boolean {
  const { text, kind } = line;
  // A link, a lead-in, a row of details or a labelled detail such as "Şehir: Bursa" describes no work.
  if (!isWorkLine(line) || !isBodyLine(line) || /^\S+$/.test(text) || text.endsWith(':')) return false;
  return kind === 'bullet' || (!/^[^:]{1,25}:| · /.test(text) && splitWords(text).length >= MIN_PARAGRAPH_WORD_COUNT);
}

function diagnoseLine(line: CvLine, isBullet: boolean, language: Language): Diagnosis | null {
  if (isBullet) return diagnoseBullet(line.text, language);
  if (line.kind === 'heading' || line.entryId) return null;
  return line.section === 'summary' ? diagnoseSummary(line.text, language) : diagnoseDetail(line.text, language);
}

function analyzeLine(line: CvLine, language: Language): LineFacts {
  const isBullet = isBulletLine(line);
  const diagnosis = diagnoseLine(line, isBullet, language);
  // A list of duties counts as the bullets that it splits into, so that splitting it costs no points.
  const sentences = isBullet ? splitSentences(diagnosis?.rewrite ?? line.text) : [];
  const quantifiedSentenceCount = sentences.filter(isQuantified).length;
  const findMatches = isBullet ? findKeywordsAndParaphrases : findKeywords;
  const matches = isBodyLine(line) || line.kind === 'title' ? findMatches(line.text) : [];
  return {
    line,
    isBullet,
    keywordIds: matches.map(({ keyword }) => keyword.id),
    isKeywordList:
      matches.length >= MIN_KEYWORD_LIST_LENGTH &&
      sumBy(matches, ({ start, end }) => end - start) > line.text.length * 0.6,
    sentenceCount: sentences.length,
    quantifiedSentenceCount,
    // A supporting role is concrete enough once it has a number.
    diagnosis: diagnosis?.issue === 'vagueRole' && quantifiedSentenceCount > 0 ? null : diagnosis,
    contentKey: isBullet ? splitWords(foldText(diagnosis?.rewrite ?? line.text)).join(' ') : '',
  };
}

/** The analyzer caches by line identity, so scoring a CV with one fix applied analyzes only the changed lines. */
export function createLineAnalyzer(language: Language): LineAnalyzer {
  const factsByLine = new Map<CvLine, LineFacts>();
  return (line) => {
    const facts = factsByLine.get(line) ?? analyzeLine(line, language);
    factsByLine.set(line, facts);
    return facts;
  };
}
