import type { ReadabilityIssue } from '@kerteriz/shared/cv-studio';
import type { Language, Localized } from '@kerteriz/shared/locale';
import { capitalizeFirstLetter, foldText, splitWords } from '@kerteriz/shared/text';
import type { Tense } from '@kerteriz/shared/turkish';
import mapValues from 'lodash/mapValues.js';
import { findKeywords } from '../../keywords/index.ts';
import { englishGrammar } from './english.ts';
import { removeFillers, removePraise } from './fillers.ts';
import { PHRASES } from './lexicon.ts';
import {
  createTermFinder,
  hasNumberOrName,
  removeFinalPunctuation,
  splitSentences,
  splitTrailingNote,
} from './sentences.ts';
import { turkishGrammar } from './turkish.ts';

export const MAX_BULLET_WORD_COUNT = 32;
const MAX_BULLET_SENTENCE_COUNT = 2;
/** A longer line says more than its catch-all phrase or personal detail. */
const MAX_UNNEEDED_WORD_COUNT = 8;
/** The main verb is in the first three words of an English bullet, and in the last three of a Turkish one. */
const VERB_PHRASE_PATTERNS: Localized<RegExp> = { en: /^(\S+ \S+ \S+)/, tr: /$(?<=(\S+ \S+ \S+))/ };

/** Each function takes one sentence without its closing punctuation. */
interface Grammar {
  /** Returns the duty as a first-person statement, or null when no rule can guarantee its grammar. */
  rewriteDuty(sentence: string, tense: Tense): string | null;
  findDutyPhrase(sentence: string): string | undefined;
  shortenSentence(sentence: string): string;
  /** Returns the object of "responsible for", in the form that a verb takes. */
  readResponsibility(sentence: string): string | null;
}

export const GRAMMARS: Localized<Grammar> = { tr: turkishGrammar, en: englishGrammar };

const TERM_FINDERS = mapValues(PHRASES, ({ vagueRoles, catchAllDuties, cliches }) => ({
  listVagueRoles: createTermFinder(vagueRoles),
  listCatchAllDuties: createTermFinder(catchAllDuties),
  listCliches: createTermFinder(cliches),
}));

const DETAIL_TERMS = mapValues(PHRASES, ({ documentTitles, unneededLabels }) => ({
  foldedTitles: new Set(documentTitles.map(foldText)),
  labels: unneededLabels.map((label) => ({ label, foldedLabel: foldText(label) })),
}));

export interface Diagnosis {
  issue: ReadabilityIssue;
  /** The user's words that the critique quotes. */
  quote: string;
  /** Null when the user has to reword the line. */
  rewrite: string | null;
}

/** Applies `rewrite` to the body of `sentence`. A changed sentence gets a capital and a period. */
function rewriteBody(sentence: string, language: Language, rewrite: (body: string) => string | null): string {
  const [body, note] = splitTrailingNote(removeFinalPunctuation(sentence));
  const newBody = rewrite(body) ?? body;
  if (newBody === body) return sentence;
  // A term such as "e-Fatura" or "iOS" keeps its letter case.
  const startsWithTerm = /^\p{Ll}[-\d\p{Lu}]/u.test(newBody);
  const newSentence = (startsWithTerm ? newBody : capitalizeFirstLetter(newBody, language)) + note;
  return newSentence.replace(/\.?$/, '.');
}

/** Returns the runs of consecutive words of `text` that `rewrite` no longer has. */
export function findRemovedPhrases(text: string, rewrite: string): string[] {
  const keptWords = new Set(foldText(rewrite.split(' ').map(removeFinalPunctuation).join(' ')).split(' '));
  const words = text.split(' ').map(removeFinalPunctuation);
  const maskedText = words.map((word) => (keptWords.has(foldText(word)) ? '\n' : word)).join(' ');
  return maskedText.split('\n').flatMap((phrase) => phrase.trim() || []);
}

function hasTooManyWords(text: string): boolean {
  return text.length > 2 * MAX_BULLET_WORD_COUNT && splitWords(text).length > MAX_BULLET_WORD_COUNT;
}

function findVagueRole(text: string, language: Language): string | undefined {
  const verbPhrase = VERB_PHRASE_PATTERNS[language].exec(text)?.[1] ?? text;
  // "Lider olarak görev aldım" names the role.
  return verbPhrase.startsWith('olarak') ? undefined : TERM_FINDERS[language].listVagueRoles(verbPhrase)[0];
}

function findCatchAllDuty(text: string, language: Language): string | undefined {
  const [phrase] = TERM_FINDERS[language].listCatchAllDuties(text);
  if (!phrase) return undefined;
  const isSingleDuty = text.split(' ').length <= MAX_UNNEEDED_WORD_COUNT && !/,| (ve|and) /.test(text);
  return isSingleDuty ? phrase : undefined;
}

/** Returns the words of `text` that stand where `rewrite` has its verb. */
function findReplacedWords(text: string, rewrite: string, language: Language): string {
  if (language === 'en') return findRemovedPhrases(text, rewrite)[0]?.split(/,? /)[0] || text;
  const changedSentence = splitSentences(text).findLast((sentence) => !rewrite.includes(sentence)) ?? text;
  const words = splitWords(splitTrailingNote(removeFinalPunctuation(changedSentence))[0]);
  const word = words.at(-1) ?? text;
  const isFullVerb = /(m[ae]k|m[ae]s[ıi]|d[ıiuü]r?|t[ıiuü]r|y[ıi]m|yor)$/.test(word) && !/^(etm|edil|olm)/.test(word);
  return (isFullVerb && !rewrite.includes(word)) || words.at(-2) === 've' ? word : words.slice(-2).join(' ');
}

/** Returns the main wording problem of a bullet, with a rewrite that also solves its lesser ones. */
export function diagnoseBullet(bulletText: string, language: Language, tense: Tense = 'past'): Diagnosis | null {
  const { rewriteDuty, findDutyPhrase, shortenSentence } = GRAMMARS[language];
  const catchAllDuty = findCatchAllDuty(bulletText, language);
  if (catchAllDuty) return { issue: 'unneeded', quote: catchAllDuty, rewrite: null };

  const sentences = splitSentences(bulletText);
  const shortSentences = sentences.map((sentence) =>
    rewriteBody(sentence, language, (body) => shortenSentence(removeFillers(body, language))),
  );
  const activeSentences = shortSentences.map((sentence) =>
    hasTooManyWords(sentence) ? sentence : rewriteBody(sentence, language, (body) => rewriteDuty(body, tense)),
  );
  const text = sentences.join(' ');
  const shortText = shortSentences.join(' ');
  const activeText = activeSentences.join(' ');

  const rows = activeText === text ? sentences : splitSentences(activeText);
  if (hasTooManyWords(activeText) || rows.length > MAX_BULLET_SENTENCE_COUNT) {
    return { issue: 'tooLong', quote: text, rewrite: rows.length > 1 ? rows.join('\n') : null };
  }
  const dutyPhrase = findDutyPhrase(splitTrailingNote(removeFinalPunctuation(shortText))[0]);
  if (activeText !== shortText) {
    const quote = dutyPhrase ?? findReplacedWords(shortText, activeText, language);
    return { issue: 'dutyWording', quote, rewrite: activeText };
  }
  if (dutyPhrase) return { issue: 'dutyWording', quote: dutyPhrase, rewrite: null };
  if (shortText !== text)
    return { issue: 'wordy', quote: findRemovedPhrases(text, shortText).at(-1) ?? text, rewrite: shortText };
  const vagueRole = findVagueRole(text, language);
  return vagueRole ? { issue: 'vagueRole', quote: vagueRole, rewrite: null } : null;
}

function listCliches(text: string, language: Language): string[] {
  return TERM_FINDERS[language].listCliches(text);
}

/** Returns true when every sentence of `text` has a cliché and no number, name or skill. */
export function isOnlyPraise(text: string, language: Language): boolean {
  return splitSentences(text).every(
    (sentence) =>
      listCliches(sentence, language).length > 0 && !hasNumberOrName(sentence) && findKeywords(sentence).length === 0,
  );
}

/** Finds self-praise in a summary. The rewrite puts it plainly, or drops a sentence that has nothing else. */
export function diagnoseSummary(text: string, language: Language): Diagnosis | null {
  const cliches = listCliches(text, language);
  if (!cliches[0]) return null;

  const sentences = splitSentences(text).flatMap((sentence) => {
    const plainSentence = rewriteBody(sentence, language, (body) =>
      removePraise(removeFillers(body, language), language),
    );
    return isOnlyPraise(plainSentence, language) ? [] : plainSentence;
  });
  const rewrite = sentences.join(' ');
  const removedCliche = rewrite && cliches.find((cliche) => !listCliches(rewrite, language).includes(cliche));
  return { issue: 'cliche', quote: removedCliche || cliches[0], rewrite: removedCliche ? rewrite : null };
}

/** Finds a line that holds only a document title, a personal detail or "references on request". */
export function diagnoseDetail(text: string, language: Language): Diagnosis | null {
  const { foldedTitles, labels } = DETAIL_TERMS[language];
  const foldedText = foldText(text).replace(/:$/, '');
  if (foldedTitles.has(foldedText)) return { issue: 'unneeded', quote: text, rewrite: null };
  const quote = labels.find(({ foldedLabel }) => foldedText.startsWith(foldedLabel))?.label;
  if (!quote) return null;
  const isSingleDetail =
    text.split(':').length <= 2 && !/[|@·•]/.test(text) && splitWords(text).length <= MAX_UNNEEDED_WORD_COUNT;
  return isSingleDetail && (quote.includes(' ') || text.includes(':'))
    ? { issue: 'unneeded', quote, rewrite: null }
    : null;
}
