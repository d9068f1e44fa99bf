import type { Language, Localized } from '@kerteriz/shared/locale';
import { diagnoseBullet } from '../cv-studio/wording/diagnoseLine.ts';
import { removeFinalPunctuation, splitSentences } from '../cv-studio/wording/sentences.ts';
import { WORD_LISTS } from '../fact-guard/lexicon.ts';

const FIRST_PERSON_PATTERNS: Localized<RegExp> = {
  tr: /(?:(?<!yar|\ba)d[ıiuü][mk]|[çfhkpsşt]t[ıiuü]m|yoru[mz]|[ıiuüae]y[ıiuü]m|im var)(?:[.!,;]|$| \()/u,
  en: /\b(?:I|[Mm]y|[Ww]e)\b/,
};

export function isFirstPerson(sentence: string, language: Language): boolean {
  return FIRST_PERSON_PATTERNS[language].test(sentence);
}

function addSubject(sentence: string, language: Language): string | undefined {
  if (isFirstPerson(sentence, language)) return sentence;
  const verb = /^\p{L}+/u.exec(sentence)?.[0].toLowerCase() ?? '';
  const isPastVerb = WORD_LISTS.irregularVerbs.has(verb) || (verb.endsWith('ed') && !WORD_LISTS.nonVerbs.has(verb));
  return language === 'en' && isPastVerb ? `I ${verb}${sentence.slice(verb.length)}` : undefined;
}

/** Returns the sentences of a CV bullet that can be stated in the first person, as prose. */
export function convertToStatements(bulletText: string, language: Language): string[] {
  const activeText = diagnoseBullet(bulletText, language)?.rewrite ?? bulletText;
  return splitSentences(activeText)
    .flatMap((sentence) => addSubject(sentence, language) ?? [])
    .map((sentence) => `${removeFinalPunctuation(sentence).replace(/\.$/, '')}.`);
}
