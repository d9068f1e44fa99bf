import type { ReadabilityIssue } from '@kerteriz/shared/cv-studio';
import type { Language, Localized } from '@kerteriz/shared/locale';
import { capitalizeFirstLetter, foldText, splitWords } from '@kerteriz/shared/text';
import type { Tense } from '@kerteriz/shared/turkish';
import { findKeywords } from '../../keywords/index.ts';
import { englishGrammar } from './english.ts';
import { removeFillers } from './fillers.ts';
import { PHRASES } from './lexicon.ts';
import { createTermMatcher, hasNumberOrName, removeFinalPunctuation, splitSentences } from './sentences.ts';
import { turkishGrammar } from './turkish.ts';

export const MAX_BULLET_WORD_COUNT = 32;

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

export interface Diagnosis {
  issue: ReadabilityIssue;
  /** The user's words that the critique quotes. */
  quote: string;
  /** Null when the user has to reword the line. */
  rewrite: string | null;
}

/** Applies `rewrite` to the body of `sentence`. A changed sentence gets a capital and a period. */
function rewriteBody(sentence: string, language: Language, rewrite: (body: string) => string | null): string {
  const body = removeFinalPunctuation(sentence);
  const newBody = rewrite(body) ?? body;
  if (newBody === body) return sentence;
  // An unchanged first word keeps its letter case: "e-Fatura", "iOS".
  const isStartUnchanged = newBody.split(' ')[0] === body.split(' ')[0];
  return `${(isStartUnchanged ? newBody : capitalizeFirstLetter(newBody, language)).replace(/\.$/, '')}.`;
}

/** Returns the runs of consecutive words of `text` that `rewrite` no longer has. */
export function findRemovedPhrases(text: string, rewrite: string): string[] {
  const keptWords = new Set(rewrite.split(' ').map((word) => foldText(removeFinalPunctuation(word))));
  const words = text.split(' ').map(removeFinalPunctuation);
  const maskedText = words.map((word) => (keptWords.has(foldText(word)) ? '\n' : word)).join(' ');
  return maskedText.split('\n').flatMap((phrase) => phrase.trim() || []);
}

function findVagueRole(text: string, language: Language): string | undefined {
  const words = text.split(' ');
  // The main verb opens an English bullet and closes a Turkish one. "Lider olarak görev aldım" names the role.
  const verbPhrase = (language === 'en' ? words.slice(0, 3) : words.slice(-3)).join(' ');
  return verbPhrase.startsWith('olarak') ? undefined : PHRASES[language].vagueRoles.find(createTermMatcher(verbPhrase));
}

/** Returns the main wording problem of a bullet, with a rewrite that also solves its lesser ones. */
export function diagnoseBullet(bulletText: string, language: Language, tense: Tense = 'past'): Diagnosis | null {
  const { rewriteDuty, findDutyPhrase, shortenSentence } = GRAMMARS[language];
  const sentences = splitSentences(bulletText);
  const shortSentences = sentences.map((sentence) =>
    rewriteBody(sentence, language, (body) => shortenSentence(removeFillers(body, language))),
  );
  const activeSentences = shortSentences.map((sentence) =>
    splitWords(sentence).length > MAX_BULLET_WORD_COUNT
      ? sentence
      : rewriteBody(sentence, language, (body) => rewriteDuty(body, tense)),
  );
  const text = sentences.join(' ');
  const shortText = shortSentences.join(' ');
  const activeText = activeSentences.join(' ');

  if (splitWords(activeText).length > MAX_BULLET_WORD_COUNT) {
    return { issue: 'tooLong', quote: text, rewrite: sentences.length > 1 ? activeSentences.join('\n') : null };
  }
  const dutyPhrase = findDutyPhrase(removeFinalPunctuation(shortText));
  if (activeText !== shortText) {
    const changedWords = splitWords(findRemovedPhrases(shortText, activeText).join(' ') || shortText);
    return {
      issue: 'dutyWording',
      quote: dutyPhrase ?? changedWords.at(language === 'en' ? 0 : -1) ?? text,
      rewrite: activeText,
    };
  }
  if (dutyPhrase) return { issue: 'dutyWording', quote: dutyPhrase, rewrite: null };
  if (shortText !== text)
    return { issue: 'wordy', quote: findRemovedPhrases(text, shortText).at(-1) ?? text, rewrite: shortText };
  const vagueRole = findVagueRole(text, language);
  return vagueRole ? { issue: 'vagueRole', quote: vagueRole, rewrite: null } : null;
}

/** Finds self-praise in a summary. The rewrite puts it plainly, or drops a sentence that has nothing else. */
export function diagnoseSummary(text: string, language: Language): Diagnosis | null {
  const listCliches = (passage: string): string[] => PHRASES[language].cliches.filter(createTermMatcher(passage));
  const cliches = listCliches(text);
  if (!cliches[0]) return null;

  const sentences = splitSentences(text).flatMap((sentence) => {
    const plainSentence = rewriteBody(sentence, language, (body) => removeFillers(body, language));
    const isOnlyPraise =
      listCliches(plainSentence).length > 0 && !hasNumberOrName(sentence) && findKeywords(sentence).length === 0;
    return isOnlyPraise ? [] : plainSentence;
  });
  const rewrite = sentences.join(' ');
  const removedCliche = rewrite && cliches.find((cliche) => !listCliches(rewrite).includes(cliche));
  return { issue: 'cliche', quote: removedCliche || cliches[0], rewrite: removedCliche ? rewrite : null };
}

/** Finds a line that holds only a personal detail or "references on request". */
export function diagnoseDetail(text: string, language: Language): Diagnosis | null {
  const foldedText = foldText(text);
  const quote = PHRASES[language].unneededLabels.find((label) => foldedText.startsWith(foldText(label)));
  const isSingleDetail = text.split(':').length <= 2 && !/[|@·•]/.test(text) && splitWords(text).length <= 7;
  return quote && isSingleDetail && (quote.includes(' ') || text.includes(':'))
    ? { issue: 'unneeded', quote, rewrite: null }
    : null;
}
