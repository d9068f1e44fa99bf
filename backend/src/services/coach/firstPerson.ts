import type { Language, Localized } from '@kerteriz/shared/locale';
import { foldText } from '@kerteriz/shared/text';
import { diagnoseBullet } from '../cv-studio/wording/diagnoseLine.ts';
import { removeFinalPunctuation, splitSentences } from '../cv-studio/wording/sentences.ts';
import { findInventedFacts } from '../fact-guard/index.ts';
import { WORD_LISTS } from '../fact-guard/wordLists.ts';

/** Patterns over folded text. */
const FIRST_PERSON_PATTERNS: Localized<RegExp> = {
  tr: /(?:(?<!yar|\ba)d[iu][mk]|[cfhkpst]t[iu]m|yoru[mz]|[aeiu]y[iu]m|im var)(?:[.!,;]|$| \()/,
  en: /\b(?:i|my|we)[ '’]/,
};

export function isFirstPerson(sentence: string, language: Language): boolean {
  return FIRST_PERSON_PATTERNS[language].test(foldText(sentence));
}

function addSubject(sentence: string, language: Language): string | undefined {
  const verb = /^\p{L}+/u.exec(sentence)?.[0].toLowerCase() ?? '';
  const isPastVerb = WORD_LISTS.irregularVerbs.has(verb) || (verb.endsWith('ed') && !WORD_LISTS.nonVerbs.has(verb));
  if (language === 'en' && (isPastVerb || WORD_LISTS.presentVerbs.has(verb)))
    return `I ${verb}${sentence.slice(verb.length)}`;
  return isFirstPerson(sentence, language) ? sentence : undefined;
}

/** Returns the sentences of a CV bullet that can be stated in the first person, as prose. */
export function convertToStatements(bulletText: string, language: Language): string[] {
  const rewrite = diagnoseBullet(bulletText, language)?.rewrite;
  const isFaithful = rewrite && findInventedFacts(rewrite, [bulletText]).length === 0;
  return splitSentences(isFaithful ? rewrite : bulletText)
    .flatMap((sentence) => addSubject(sentence, language) ?? [])
    .map((sentence) => `${removeFinalPunctuation(sentence).replace(/\.$/, '')}.`);
}
