import type { CvLine } from '@kerteriz/shared/cv';
import { KEYWORD_IMPORTANCES, type KeywordImportance, type PostingKeyword } from '@kerteriz/shared/jobs';
import { foldText } from '@kerteriz/shared/text';
import once from 'lodash/once.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import {
  findKeywordsAndParaphrases,
  findLineKeywords,
  getImpliedKeywordIds,
  getKeyword,
  type KeywordCategory,
} from '../keywords/index.ts';
import { listRoleActivities } from './roles.ts';

const WEIGHTS: Record<KeywordImportance, number> = { required: 3, preferred: 1, duty: 1, alternative: 0 };

export interface KeywordEvidence extends PostingKeyword {
  /** The CV line that shows the keyword; undefined when the CV lacks it. */
  line: CvLine | undefined;
}

export type EvidenceFinder = (keywords: PostingKeyword[]) => KeywordEvidence[];
type Gap = [KeywordEvidence, ...KeywordEvidence[]];

function joinWords(text: string): string {
  return ` ${foldText(text).replace(/[^a-z\d]+/g, ' ')} `;
}

export function listShownKeywordIds(line: CvLine): string[] {
  const activities = line.kind === 'title' && line.section === 'experience' ? listRoleActivities(line.text) : [];
  const activityKeywords = activities.flatMap(findKeywordsAndParaphrases).map(({ keyword }) => keyword);
  return [...findLineKeywords(line), ...activityKeywords].flatMap(({ id }) => getImpliedKeywordIds(id));
}

/** Scans a CV once and returns the function that finds keywords in it. A bullet is better evidence than a list. */
export function createEvidenceFinder(cvLines: CvLine[]): EvidenceFinder {
  const contentLines = cvLines.filter(({ kind }) => kind === 'bullet' || kind === 'text' || kind === 'title');
  const lines = sortBy(contentLines, [({ section }) => section !== 'experience', ({ kind }) => kind !== 'bullet']);
  const getSearchableTexts = once(() => lines.map(({ text }) => joinWords(text)));
  const linesByKeywordId = new Map<string, CvLine>();
  for (const line of lines.toReversed()) {
    for (const id of listShownKeywordIds(line)) linesByKeywordId.set(id, line);
  }

  function findLine({ id, term }: PostingKeyword): CvLine | undefined {
    if (id) return linesByKeywordId.get(id);
    const words = joinWords(term);
    return lines[getSearchableTexts().findIndex((text) => text.includes(words))];
  }

  function findEvidence(keyword: PostingKeyword): KeywordEvidence {
    const line = findLine(keyword);
    const isReplaced = !line && keyword.alternativeIds?.some((id) => linesByKeywordId.has(id));
    return { ...keyword, line, importance: isReplaced ? 'alternative' : keyword.importance };
  }

  return (keywords) => sortBy(keywords.map(findEvidence), ({ importance }) => KEYWORD_IMPORTANCES.indexOf(importance));
}

/** Returns undefined for a keyword that the taxonomy lacks. */
export function getCategory({ id }: Pick<PostingKeyword, 'id'>): KeywordCategory | undefined {
  return getKeyword(id ?? '')?.category;
}

/** Returns true for a language or an Office program, which nearly every posting names. */
export function isGeneralSkill({ id }: Pick<PostingKeyword, 'id'>): boolean {
  return id !== null && (getCategory({ id }) === 'language' || getImpliedKeywordIds(id).includes('ms-office'));
}

/** Returns what the CV lacks, most important first. A gap is one keyword, or a list of which one is sufficient. */
export function listGaps(keywords: KeywordEvidence[]): Gap[] {
  const gaps: Gap[] = [];
  for (const keyword of keywords.filter(({ line, importance }) => !line && importance !== 'alternative')) {
    const gap = gaps.find(([{ id, alternativeIds }]) => id && alternativeIds && keyword.alternativeIds?.includes(id));
    if (gap) gap.push(keyword);
    else gaps.push([keyword]);
  }
  return gaps;
}

/** Returns the weighted share of the keywords that the CV shows, from 0 to 100. A gap counts once. */
export function calculateMatchScore(keywords: KeywordEvidence[]): number {
  const matchedWeight = sumBy(keywords, ({ importance, line }) => (line ? WEIGHTS[importance] : 0));
  const totalWeight = matchedWeight + sumBy(listGaps(keywords), ([{ importance }]) => WEIGHTS[importance]);
  return totalWeight === 0 ? 0 : Math.round((100 * matchedWeight) / totalWeight);
}
