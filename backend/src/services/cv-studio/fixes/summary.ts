import { formatList } from '@kerteriz/shared/locale';
import { capitalizeFirstLetter, foldText } from '@kerteriz/shared/text';
import maxBy from 'lodash/maxBy.js';
import { CV_WORDING } from '../../../locales/cvStudio.ts';
import { formatInlineLabel } from '../../jobs/inlineTerms.ts';
import type { Keyword } from '../../keywords/index.ts';
import { listNamedKeywords } from '../scoring/keywordCoverage.ts';
import type { LineFacts } from '../scoring/lineFacts.ts';
import { removeFinalPunctuation } from '../wording/sentences.ts';
import { getCorrectedText, type ScoredCv } from './fixDraft.ts';
import { COUNT_RANK, rankResult } from './resultRank.ts';

const SUMMARY_KEYWORD_COUNT = 3;

/** Returns the skills and tools whose label is in a bullet, so that repeating the label adds no claim. */
export function listBulletKeywords({ facts, language }: ScoredCv): Keyword[] {
  const bullets = facts.filter(({ isBullet }) => isBullet);
  const foldedText = foldText(bullets.map(({ line }) => line.text).join('\n'));
  return listNamedKeywords(bullets).filter(
    ({ label, category }) =>
      ['skill', 'tool', 'standard'].includes(category) && foldedText.includes(foldText(label[language])),
  );
}

/** Returns the quantified bullet of an entry that says most. */
export function findBestResult({ facts }: ScoredCv, entryId: string): LineFacts | undefined {
  const results = facts.filter(
    ({ line, quantifiedSentenceCount }) => line.entryId === entryId && quantifiedSentenceCount > 0,
  );
  return maxBy(results, ({ line }) => rankResult(line.text));
}

/** Builds a summary from the CV's own title, skills and best result. Returns null when it has too few of them. */
export function composeSummary(cv: ScoredCv): string | null {
  const role = cv.latestJob;
  const scoredIds = cv.atsScore.keywords.items.map(({ id }) => id);
  const foldedTitle = foldText(role?.title?.text ?? '');
  const bulletKeywords = listBulletKeywords(cv).filter(
    ({ label }) => !foldedTitle.includes(foldText(label[cv.language])),
  );
  const keywords = scoredIds
    .flatMap((id) => bulletKeywords.find((keyword) => keyword.id === id) ?? [])
    .toSorted((first, second) => Number(first.category === 'tool') - Number(second.category === 'tool'))
    .slice(0, SUMMARY_KEYWORD_COUNT);
  if (!role?.title || keywords.length < 2) return null;

  const skills = formatList(
    keywords.map((keyword) => formatInlineLabel(keyword, cv.language)),
    cv.language,
  );
  const opening = capitalizeFirstLetter(CV_WORDING[cv.language].summary(role.title.text, skills), cv.language);
  const result = findBestResult(cv, role.id);
  const isWorthRepeating =
    result?.sentenceCount === 1 && rankResult(result.line.text) > COUNT_RANK && result.diagnosis?.rewrite !== null;
  return isWorthRepeating ? `${opening} ${removeFinalPunctuation(getCorrectedText(cv, result))}.` : opening;
}
