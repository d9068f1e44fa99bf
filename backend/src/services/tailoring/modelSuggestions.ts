import type { CvLine } from '@kerteriz/shared/cv';
import type { Language } from '@kerteriz/shared/locale';
import { MAX_CHANGE_COUNT, type RemovedSuggestion, type TailoringChange } from '@kerteriz/shared/tailoring';
import { splitWords } from '@kerteriz/shared/text';
import orderBy from 'lodash/orderBy.js';
import type { UserContext } from '../../dependencies.ts';
import { TAILORING_MESSAGES } from '../../locales/tailoring.ts';
import { tailoringPrompt, type Suggestion } from '../../prompts/tailoring.ts';
import { formatQuotes } from '../coach/quotes.ts';
import { rewriteWithModel } from '../coach/rewriteWithModel.ts';
import { findRewordingError } from '../fact-guard/index.ts';
import { createChange } from './createChange.ts';
import { calculateRelevance } from './relevance.ts';
import { isEditableLine, type TailoringInput } from './tailoringInput.ts';

interface ReviewedSuggestions {
  changes: TailoringChange[];
  removedSuggestions: RemovedSuggestion[];
}

/** Keeps the request inside a small model's context, which some servers truncate silently. */
const MAX_INPUT_LENGTH = 8000;

function selectModelLines({ lines, findMatches }: TailoringInput): Suggestion[] {
  const rankedLines = orderBy(
    lines.filter(isEditableLine),
    ({ text }) => calculateRelevance(findMatches(text)),
    'desc',
  );
  const modelLines: Suggestion[] = [];
  let inputLength = 0;
  for (const { id: lineId, text } of rankedLines) {
    inputLength += JSON.stringify({ lineId, text }).length;
    if (inputLength > MAX_INPUT_LENGTH) break;
    modelLines.push({ lineId, text });
  }
  return modelLines;
}

function findRejectionReason(text: string, line: CvLine | undefined, language: Language): string | undefined {
  const messages = TAILORING_MESSAGES[language];
  if (!line) return messages.unknownLine;
  if (!isEditableLine(line)) return messages.immutableLine;
  const error = findRewordingError(text, line.text);
  if (!error) return undefined;
  const quotes = formatQuotes(error.texts, language);
  return error.kind === 'invention' ? messages.unsupportedWords(quotes) : messages.omittedWords(quotes);
}

function reviewSuggestions(suggestions: Suggestion[], { lines, language }: TailoringInput): ReviewedSuggestions {
  const result: ReviewedSuggestions = { changes: [], removedSuggestions: [] };
  for (const { lineId, text: rawText } of suggestions.slice(0, MAX_CHANGE_COUNT)) {
    const text = rawText.replace(/\s+/g, ' ').trim();
    const line = lines.find(({ id }) => id === lineId);
    if (splitWords(text).length === 0 || text === line?.text) continue;

    const reason = findRejectionReason(text, line, language);
    if (reason) result.removedSuggestions.push({ lineId, text, reason });
    else if (line)
      result.changes.push(
        createChange('reword', line, { after: text, reason: TAILORING_MESSAGES[language].modelWording }),
      );
  }
  return result;
}

/** Asks the model to reword lines, and checks each suggestion against its own line only. */
export function requestSuggestions(
  context: UserContext,
  input: TailoringInput,
  role: string,
): Promise<ReviewedSuggestions> {
  return rewriteWithModel(context, {
    prompt: tailoringPrompt,
    language: input.cvLanguage,
    input: { role, keywords: input.keywords.map(({ term }) => term), lines: selectModelLines(input) },
    template: { changes: [], removedSuggestions: [] },
    validate: ({ suggestions }) => ({ result: reviewSuggestions(suggestions, input) }),
    isFallbackDisabled: true,
  });
}
