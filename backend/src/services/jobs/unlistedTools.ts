import { foldText } from '@kerteriz/shared/text';
import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';
import type { KeywordMatch } from '../keywords/index.ts';

interface NameMatch {
  term: string;
  start: number;
  end: number;
}

const COMMON_WORDS = new Set(loadContent('jobs/common-words.yaml', z.string()).split(/\s+/));
const NAME_PATTERN = /(?<![\p{L}\d.'’-])[A-Z][A-Za-z\d]{2,19}(?:\.js| \d{3,5})?(?![\p{L}\d-])/gu;
const LIST_SEPARATOR_PATTERN = /^(?: ?[,/] ?|,? (?:ve|veya|ya da|and|or) )$/;
const ITEM_END_PATTERN = /^(?:\.?$| ?[,/)]| (?:ve|veya|ya da|vb|gibi|and|or|etc|is|bil\S+|deneyim\S*|kullan\S+)\b)/;
const TOOL_NOUN_PATTERN = /^ (?:programı|yazılımı|sertifika|certifi)/;

function isListedWithTool(text: string, name: NameMatch, tool: KeywordMatch | undefined): boolean {
  if (!tool || !['tool', 'standard', 'certificate'].includes(tool.keyword.category)) return false;
  const separator = text.slice(Math.min(name.end, tool.end), Math.max(name.start, tool.start));
  return LIST_SEPARATOR_PATTERN.test(separator);
}

function hasToolEvidence(text: string, name: NameMatch, previous?: KeywordMatch, next?: KeywordMatch): boolean {
  const followingText = text.slice(name.end, name.end + 20);
  if (isListedWithTool(text, name, previous)) return ITEM_END_PATTERN.test(followingText);
  // Any word can start a sentence, so a name that follows no tool needs a second capital ("SoapUI", "CPQ").
  const isAfterCapitalizedWord = /\p{Lu}\p{L}* $/u.test(text.slice(Math.max(0, name.start - 20), name.start));
  if (!/.[A-Z]/.test(name.term) || isAfterCapitalizedWord) return false;
  return isListedWithTool(text, name, next) || TOOL_NOUN_PATTERN.test(followingText);
}

/** Returns the names in `text` that the taxonomy lacks but that stand in a list of tools or before "programı". */
export function findUnlistedTools(text: string, knownMatches: KeywordMatch[]): NameMatch[] {
  if (!/\p{Ll}/u.test(text)) return [];
  const names: NameMatch[] = [];
  let nextIndex = 0;
  for (const { 0: term, index: start } of text.matchAll(NAME_PATTERN)) {
    while ((knownMatches[nextIndex]?.end ?? Infinity) <= start) nextIndex += 1;
    const name = { term, start, end: start + term.length };
    const next = knownMatches[nextIndex];
    const isKnown = next !== undefined && next.start < name.end;
    if (isKnown || !hasToolEvidence(text, name, knownMatches[nextIndex - 1], next)) continue;
    if (!COMMON_WORDS.has(foldText(term))) names.push(name);
  }
  return names;
}
