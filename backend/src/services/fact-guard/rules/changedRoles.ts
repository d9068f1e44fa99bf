import { foldText } from '@kerteriz/shared/text';
import { claimsAuthorship } from '../actions/action.ts';
import type { Alignment, WordPair } from '../alignment/alignSentence.ts';
import { getPhraseSeparator, isHead, type Word } from '../alignment/words.ts';
import { hasGroup } from '../terms.ts';

/** The prepositions of the rewrite that contradict one of the source. */
const CONTRADICTIONS: Record<string, string[]> = {
  before: ['after'],
  after: ['before'],
  behind: ['on'],
  within: ['above', 'over'],
  including: ['plus'],
};
const LIST_CUE_PATTERN = /[;/&+(]|,(?!\d)|\b(and|or|with|plus|as well as|ve|veya|ile|hem|gerekse|yani sira)\b|[iu]p /;

/** Returns true for `Nielsen` in `employed by Nielsen`, `while at Nielsen` and `Nielsen'de çalışırken`. */
function isEmployer(word: Word): boolean {
  const { phrase, next, inflection } = word;
  return (
    /^(employed (at|by)|work(ed|ing) (at|for))$| while at$/.test(
      `${phrase[0]?.previous?.key} ${getPhraseSeparator(word)}`,
    ) ||
    next?.separator.startsWith('bunyesinde') === true ||
    (inflection === 'locative' && /^(calis(?!ma|an|tir)|gorevli)/.test(next?.key ?? ''))
  );
}

function canBeWorkplace(word: Word): boolean {
  const separator = getPhraseSeparator(word);
  const standsAlone =
    /^([,;(]|$)/.test(separator) && /^[,;:(]/.test(word.next?.separator ?? ',') && !word.phrase[0]?.previous?.isVerb;
  const isLocation = /\b(at|for|in|with)$/.test(separator) || /locative|relative/.test(word.inflection);
  return isHead(word) && (standsAlone || isLocation || isEmployer(word));
}

function becomesEmployer({ source, word }: WordPair): boolean {
  return isEmployer(word) && !canBeWorkplace(source);
}

/** Returns true for `as the hygiene lead` from `to the hygiene lead`. */
function becomesUser({ source, word }: WordPair): boolean {
  if (!isHead(source) || !word.term || hasGroup(word.term, 'staff', 'limitation') || word.phrase[0]?.figure)
    return false;
  if (word.next?.separator.startsWith('olarak'))
    return source.inflection !== word.inflection && /dative|instrumental|ablative|genitive/.test(source.inflection);
  return getPhraseSeparator(word) === 'as' && /\b(to|for|with|by|under)$/.test(getPhraseSeparator(source));
}

/** Returns true for `wrote the contract and a claim` from `wrote a claim under the contract`. */
function becomesObject({ source, word }: WordPair, { pairs }: Alignment): boolean {
  const action = word.sentence.actions.find(({ heads }) => heads.some((head) => head === word.term));
  if (!action?.verb || !action.isCertain || !claimsAuthorship(action.verb)) return false;
  const sourceVerb = pairs.find((pair) => pair.word.term === action.verb)?.source.term;
  return source.sentence.actions.some(
    ({ verb, heads, contextTerms }) =>
      verb && verb === sourceVerb && heads.length > 0 && contextTerms.some((term) => term === source.term),
  );
}

/** Returns true for `drawings and take-offs` from `take-offs from drawings`. */
function becomesListItem({ word }: WordPair, { counterparts }: Alignment): boolean {
  const previous = word.phrase[0]?.previous;
  if (!previous || word.isVerb || previous.isVerb || !/^(and|ve)$/.test(getPhraseSeparator(word))) return false;
  const items = [previous.phrase, word.phrase].map((phrase) => phrase.flatMap((item) => counterparts.get(item) ?? []));
  if (items.some(({ length }) => length === 0) || /\bbetween\b/i.test(word.sentence.text)) return false;
  const offsets = items.flat().map(({ start }) => start);
  const sourceText = items[0]?.[0]?.sentence.text.slice(Math.min(...offsets), Math.max(...offsets));
  return !LIST_CUE_PATTERN.test(foldText(sourceText ?? ''));
}

function contradictsPreposition({ source, word }: WordPair): boolean {
  const [sourcePreposition = '', preposition = ''] = [source, word].map((item) =>
    getPhraseSeparator(item).split(' ').at(-1),
  );
  return CONTRADICTIONS[sourcePreposition]?.includes(preposition) ?? false;
}

const ROLE_CHANGES = [becomesEmployer, becomesUser, becomesObject, becomesListItem, contradictsPreposition];

/** Finds a phrase that has another role in the rewrite than in its source. */
export function findChangedRoles(alignment: Alignment): Word[] {
  return alignment.pairs
    .filter((pair) => isHead(pair.word) && ROLE_CHANGES.some((changesRole) => changesRole(pair, alignment)))
    .map(({ word }) => word);
}
