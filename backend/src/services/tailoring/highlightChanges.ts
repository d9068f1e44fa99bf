import { applyChanges, type TailoringChange } from '@kerteriz/shared/tailoring';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { TAILORING_MESSAGES } from '../../locales/tailoring.ts';
import { isWorkLine } from '../cv-studio/scoring/lineFacts.ts';
import { isGeneralSkill } from '../jobs/keywordMatch.ts';
import { createChange } from './createChange.ts';
import { quotePostingTerms } from './relevance.ts';
import { isEditableLine, type TailoringInput } from './tailoringInput.ts';

/** With more bold terms than this, none stands out. */
const MAX_HIGHLIGHT_COUNT = 8;

/**
 * Sets each matched keyword in bold once, where a job shows it if one does. The highlight of a changed line becomes part
 * of that change; any other is a change of its own.
 */
export function addHighlights(
  changes: TailoringChange[],
  { lines, findMatches, language }: TailoringInput,
): TailoringChange[] {
  const tailoredLines = sortBy(applyChanges(lines, changes).filter(isEditableLine), (line) => !isWorkLine(line));
  const occurrences = tailoredLines.flatMap((line) => findMatches(line.text).map((match) => ({ ...match, line })));
  // Bold type on Office or a language alone is not worth a use of the quota.
  if (changes.length === 0 && occurrences.every(({ keyword }) => isGeneralSkill(keyword))) return [];
  const firstOccurrences = sortBy(uniqBy(occurrences, 'keyword'), ({ keyword }) => keyword.importance !== 'required');

  const result = [...changes];
  for (const [line, matches] of Map.groupBy(firstOccurrences.slice(0, MAX_HIGHLIGHT_COUNT), (match) => match.line)) {
    const highlights = [...new Set(matches.map(({ text }) => text))];
    const index = result.findLastIndex(({ lineId }) => lineId === line.id);
    const change = result[index];
    const reason = TAILORING_MESSAGES[language].highlight(quotePostingTerms(matches, language));
    if (change) result[index] = { ...change, highlights };
    else result.push(createChange('highlight', line, { highlights, reason }));
  }
  return result;
}
