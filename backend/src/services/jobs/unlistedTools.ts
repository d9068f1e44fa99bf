import { foldText } from '@kerteriz/shared/text';
import sortBy from 'lodash/sortBy.js';
import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';
import type { KeywordMatch } from '../keywords/index.ts';

interface NameMatch {
  term: string;
  start: number;
  end: number;
}

const CONTEXT_LENGTH = 24;
const COMMON_WORDS = new Set(loadContent('jobs/common-words.yaml', z.string()).split(/\s+/));
const NAME_PATTERN = /[A-Z](?<![\p{L}\d.'’-].)[A-Za-z\d]{2,19}(?:\.js| \d{3,5})?(?![\p{L}\d-])/gu;
const LIST_SEPARATOR_PATTERN = /^(?: ?[,/] ?|,? (?:ve|veya|ya da|and|or) )$/;
const ITEM_END_PATTERN = /^(?:\.?$| ?[,/)]| (?:ve|veya|ya da|vb|gibi|and|or|etc|is|bil\S+|deneyim\S*|kullan\S+)\b)/;
const TOOL_LEAD_IN_PATTERN =
  /(?:(?:tools|frameworks|platforms|libraries|technologies|software),? (?:like |such as |\((?:e\.g\.,? )?)|(?:[Ee]xperience|[Ff]amiliarity) (?:with|using) |(?:program|yazılım|araç)lar\p{L}{0,6} ?\()$/u;
const TOOL_NOUN_PATTERN = /^ (?:programı|yazılımı|sertifika|certifi)/;

type ListItem = NameMatch | KeywordMatch;

function isKnownTool(item: ListItem): boolean {
  return 'keyword' in item && ['tool', 'standard', 'certificate'].includes(item.keyword.category);
}

/** Returns the capitalized names that overlap none of `knownMatches`. */
function findUnknownNames(text: string, knownMatches: KeywordMatch[]): NameMatch[] {
  const knownCharacterMask = new Uint8Array(text.length);
  for (const { start, end } of knownMatches) knownCharacterMask.fill(1, start, end);
  return [...text.matchAll(NAME_PATTERN)]
    .map(({ 0: term, index }) => ({ term, start: index, end: index + term.length }))
    .filter(({ start, end }) => !knownCharacterMask.subarray(start, end).includes(1));
}

function groupIntoLists(text: string, items: ListItem[]): ListItem[][] {
  const lists: ListItem[][] = [];
  items.forEach((item, index) => {
    const continuesList = index > 0 && LIST_SEPARATOR_PATTERN.test(text.slice(items[index - 1]?.end, item.start));
    if (!continuesList) lists.push([]);
    lists.at(-1)?.push(item);
  });
  return lists;
}

/** Any word can start a sentence, so the first name of a list needs a second capital ("SoapUI") or a bracket. */
function canStartList(precedingText: string, { term }: NameMatch): boolean {
  return precedingText.endsWith('(') || (/.[A-Z]/.test(term) && !/\p{Lu}\p{L}* $/u.test(precedingText));
}

/** Returns the names in `text` that the taxonomy lacks but that stand in a list of tools or before "programı". */
export function findUnlistedTools(text: string, knownMatches: KeywordMatch[]): NameMatch[] {
  if (!/\p{Ll}/u.test(text)) return [];
  const names = findUnknownNames(text, knownMatches);
  if (names.length === 0) return [];

  return groupIntoLists(text, sortBy([...knownMatches, ...names], 'start')).flatMap((list) => {
    const listStart = list[0]?.start ?? 0;
    const precedingText = text.slice(Math.max(0, listStart - CONTEXT_LENGTH), listStart);
    const hasLeadIn = TOOL_LEAD_IN_PATTERN.test(precedingText);
    const isToolList = hasLeadIn || list.some(isKnownTool);
    return list.filter((item, index) => {
      if ('keyword' in item || (index === 0 && !hasLeadIn && !canStartList(precedingText, item))) return false;
      const followingText = text.slice(item.end, item.end + CONTEXT_LENGTH);
      const isTool = (isToolList && ITEM_END_PATTERN.test(followingText)) || TOOL_NOUN_PATTERN.test(followingText);
      return isTool && !COMMON_WORDS.has(foldText(item.term));
    });
  });
}
