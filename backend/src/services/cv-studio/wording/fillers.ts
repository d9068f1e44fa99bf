import type { Language, Localized } from '@kerteriz/shared/locale';
import { toLowerCase } from '@kerteriz/shared/text';
import { PHRASES } from './lexicon.ts';

/** Words that tie a filler to its neighbours, so that removing it would break the sentence. */
const LINKING_WORDS = 'and|or|but|more|most|very|highly|as|is|are|was|were|ve|veya|daha|en|çok';

function buildPattern(language: Language): RegExp {
  const { fillers, replacements } = PHRASES[language];
  const filler = `(?<!(?:^| )(?:${LINKING_WORDS}) |, )(?:(an?) )?(${fillers.join('|')}) (?!(?:${LINKING_WORDS}) )(?=(\\S+))`;
  const replaceable = `(${[...replacements.keys()].join('|')})(?![\\p{L}-])`;
  return new RegExp(`(?<=^| )(?:${filler}|${replaceable})`, 'giu');
}

function buildAnyPhrasePattern(language: Language): RegExp {
  const { fillers, replacements } = PHRASES[language];
  return new RegExp([...fillers, ...replacements.keys()].join('|'), 'i');
}

const PATTERNS: Localized<RegExp> = { tr: buildPattern('tr'), en: buildPattern('en') };
/** Most sentences have none of the phrases, and skip the slower `PATTERNS`. */
const ANY_PHRASE_PATTERNS: Localized<RegExp> = { tr: buildAnyPhrasePattern('tr'), en: buildAnyPhrasePattern('en') };

/** Returns null when the spelling of `word` does not show its first sound: `user`, `hour`, `SQL`. */
function chooseArticle(word: string): string | null {
  if (!/^(?!eu|one)[a-gi-tv-z]/.test(word)) return null;
  return /^[aeio]/.test(word) ? 'an ' : 'a ';
}

/** Removes the words of `sentence` that carry no fact and shortens its long-winded phrases. */
export function removeFillers(sentence: string, language: Language): string {
  if (!ANY_PHRASE_PATTERNS[language].test(sentence)) return sentence;
  return sentence.replace(PATTERNS[language], (match, article?: string, filler?: string, nextWord?: string) => {
    if (!filler) return PHRASES[language].replacements.get(toLowerCase(match, language)) ?? match;
    return article ? (chooseArticle(nextWord ?? '') ?? match) : '';
  });
}

function buildPraiseList(language: Language): string {
  const adjective = `(?:${PHRASES[language].praiseAdjectives.join('|')})`;
  return `${adjective}(?:(?:,|,? ve|,? and) ${adjective}){0,6}`;
}

const PRAISE_PATTERNS: Localized<RegExp> = {
  // A title of up to four words must end the sentence, or years of experience must follow.
  // "Dinamik" with no article can start a term.
  tr: new RegExp(
    `(?:^|(?<=sahip|deneyimli|tecrübeli|olan), )${buildPraiseList('tr')}(?: bir|(?<!dinamik|yenilikçi))(?=(?: (?!ve |bir |olarak )\\p{L}+){1,4}(?<=[ıiuü]m?)(?<!yorum|[dt][ıiuü]m|kt[ae]y[ıi]m|sahibim|biriyim|kişiyim|insanım|bireyim)$)|^${buildPraiseList('tr')},(?= \\d+ yıl)`,
    'u',
  ),
  en: new RegExp(
    `^(?:an? )?${buildPraiseList('en')}(?= (?!(?:and|about|in|with|to|for|team player|individual|person)\\b))`,
  ),
};

/** Removes the self-praise before a job title: `Sonuç odaklı makine mühendisi` gives `makine mühendisi`. */
export function removePraise(sentence: string, language: Language): string {
  const match = PRAISE_PATTERNS[language].exec(toLowerCase(sentence, language));
  return match
    ? (sentence.slice(0, match.index) + sentence.slice(match.index + match[0].length)).trimStart()
    : sentence;
}
