import { foldText } from '@kerteriz/shared/text';
import type { Figure } from '../figures.ts';
import type { Sentence } from '../sentences.ts';
import { listStems } from '../stems.ts';
import { isFunctionWord, type Term } from '../terms.ts';
import { getFullKey, splitTokens } from '../tokens.ts';
import { getInflection, type Inflection } from './inflections.ts';

/** One content word of a term, or a whole figure. */
export interface Word {
  start: number;
  end: number;
  /** The folded word with its apostrophe suffix. */
  key: string;
  stems: string[];
  inflection: Inflection;
  term?: Term;
  figure?: Figure;
  isVerb: boolean;
  sentence: Sentence;
  /** The folded function words and punctuation before the word, separated by spaces and without articles. */
  separator: string;
  previous?: Word;
  next?: Word;
  /** The run of words that ends in one head: `monthly sales reports`, `aylık satış raporlarını`. */
  phrase: Word[];
}

type WordForm = Omit<Word, 'sentence' | 'separator' | 'phrase'>;

const SEPARATOR_TOKEN_PATTERN = /\b(?!(an?|the|bir|my|our|its|their)\b)[a-z]+|[,;:(/+&]/g;
const MODIFIER_INFLECTIONS: Inflection[] = ['none', 'possessive', 'adjective'];

function listTermForms(term: Term, { language, actions }: Sentence): WordForm[] {
  const tokens = splitTokens(term.text);
  return tokens
    .filter(({ key }) => !isFunctionWord(key))
    .map((token) => ({
      start: term.start + token.start,
      end: term.start + token.end,
      key: getFullKey(token),
      stems: tokens.length === 1 ? term.stems : listStems(token.key).filter((stem) => term.stems.includes(stem)),
      inflection: getInflection(getFullKey(token), language),
      term,
      isVerb: actions.some(({ verb }) => verb === term) || (language === 'tr' && term.isVerb),
    }));
}

function getFigureForm(figure: Figure, { language }: Sentence): WordForm {
  const key = splitTokens(figure.text).map(getFullKey).join(' ');
  const inflection = language === 'tr' ? getInflection(key.replace(/.* /, ''), language) : 'none';
  return { start: figure.start, end: figure.end, key, stems: [], inflection, figure, isVerb: false };
}

/** Returns true for a Turkish word whose ending closes its phrase. */
export function hasCase({ inflection, sentence }: Word): boolean {
  return sentence.language === 'tr' && !MODIFIER_INFLECTIONS.includes(inflection);
}

function continuesPhrase(word: Word, previous: Word): boolean {
  return !word.separator && word.isVerb === previous.isVerb && !hasCase(previous);
}

export function listWords(sentence: Sentence): Word[] {
  const forms = [
    ...sentence.terms.flatMap((term) => listTermForms(term, sentence)),
    ...sentence.figures.map((figure) => getFigureForm(figure, sentence)),
  ].sort((first, second) => first.start - second.start);

  const words: Word[] = [];
  for (const { start, end, key, stems, inflection, term, figure, isVerb } of forms) {
    const previous = words.at(-1);
    const separatorTokens = foldText(sentence.text.slice(previous?.end, start)).match(SEPARATOR_TOKEN_PATTERN);
    const separator = separatorTokens?.join(' ') ?? '';
    // Listing every field gives all words one object shape, which a spread does not.
    const word: Word = {
      start,
      end,
      key,
      stems,
      inflection,
      term,
      figure,
      isVerb,
      sentence,
      separator,
      previous,
      next: undefined,
      phrase: [],
    };
    if (previous) previous.next = word;
    if (previous && continuesPhrase(word, previous)) word.phrase = previous.phrase;
    word.phrase.push(word);
    words.push(word);
  }
  return words;
}

export function getWordText({ sentence, start, end }: Word): string {
  return sentence.text.slice(start, end);
}

export function isHead(word: Word): boolean {
  return word.phrase.at(-1) === word;
}

/** Returns the separator before the phrase of `word`, which in English ends in its preposition. */
export function getPhraseSeparator({ phrase }: Word): string {
  return phrase[0]?.separator ?? '';
}
