import type { Spelling } from './taxonomy.ts';

export interface Candidate {
  spelling: Spelling;
  start: number;
  end: number;
}

const MAX_CONTEXT_DISTANCE = 30;
/** Shorter lower-case words, such as "vb" and "can", stand in lists with their everyday meaning. */
const MIN_LOWER_CASE_LENGTH = 4;
const TOOL_NOUN_PATTERN =
  /^\S{0,5} (?:program|yazılım|muhasebe|paket|dil|developer|language|framework|sertifika|certif|licen)/i;
const LOWER_CASE_TOOL_NOUN_PATTERN = /^ (?:muhasebe |paket )?program(?:ı|ları)/;
const LIST_SEPARATOR_PATTERN = /^(?: ?[,/(|;] ?| (?:ve|veya|and|or) )$/;
const ITEM_END_PATTERN = /^(?: ?[,/)|;.\n]|$| (?:ve|veya|vb|vs|gibi|and|or|etc)\b| (?:bil|kullan|program))/;

function hasCapitals(text: string, { spelling: { term }, start, end }: Candidate): boolean {
  const writtenText = text.slice(start, end);
  return term === term.toUpperCase() ? !/\p{Ll}/u.test(writtenText) : /^\p{Lu}/u.test(writtenText);
}

/** Returns the text between `candidate` and each of the `neighbors` that is of its kind. */
function listGaps(text: string, candidate: Candidate, neighbors: Candidate[]): string[] {
  const { category } = candidate.spelling.keyword;
  return neighbors
    .filter(({ spelling }) => spelling.keyword.category === (category === 'skill' ? 'tool' : category))
    .map(({ start, end }) => text.slice(Math.min(end, candidate.end), Math.max(start, candidate.start)));
}

/** Decides whether a name that is also an everyday word ("Logo", "React", "Go") means the keyword here. */
export function isMeantAsKeyword(text: string, candidate: Candidate, neighbors: Candidate[]): boolean {
  const { spelling, start, end } = candidate;
  if (end - start === text.length) return true;

  const followingText = text.slice(end, end + MAX_CONTEXT_DISTANCE);
  if (hasCapitals(text, candidate)) {
    const namedNeighbors = neighbors.filter(
      (neighbor) => !neighbor.spelling.needsCapitals || hasCapitals(text, neighbor),
    );
    const isBesideTool = listGaps(text, candidate, namedNeighbors).some(({ length }) => length <= MAX_CONTEXT_DISTANCE);
    return !spelling.needsContext || isBesideTool || TOOL_NOUN_PATTERN.test(followingText);
  }
  if (end - start < MIN_LOWER_CASE_LENGTH) return false;
  const isListItem =
    listGaps(text, candidate, neighbors).some((gap) => LIST_SEPARATOR_PATTERN.test(gap)) &&
    ITEM_END_PATTERN.test(followingText);
  return isListItem || LOWER_CASE_TOOL_NOUN_PATTERN.test(followingText);
}
