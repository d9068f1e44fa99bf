import { LANGUAGES } from '@kerteriz/shared/locale';
import memoize from 'lodash/memoize.js';
import { listTrigrams, locateWords, type Word } from '../../grading/terms.ts';
import type { CaseDefinition } from '../library.ts';

const MIN_COPIED_SHARE = 0.8;
const MIN_TRIGRAM_COUNT = 3;

const getPromptTrigrams = memoize(
  ({ situation, question }: CaseDefinition) =>
    new Set(LANGUAGES.flatMap((language) => listTrigrams(locateWords(`${situation[language]} ${question[language]}`)))),
);

/** Returns the keys of every word that the user is shown, in both languages. */
export const getCaseVocabulary = memoize(({ title, situation, question, exhibitTitle, exhibit }: CaseDefinition) => {
  const texts = [title, situation, question, exhibitTitle, ...Object.values(exhibit)];
  return new Set(texts.flatMap(({ tr, en }) => locateWords(`${tr} ${en}`).map(({ key }) => key)));
});

export function isCopiedFromPrompt(words: Word[], definition: CaseDefinition): boolean {
  const trigrams = listTrigrams(words);
  const copiedCount = trigrams.filter((trigram) => getPromptTrigrams(definition).has(trigram)).length;
  return trigrams.length >= MIN_TRIGRAM_COUNT && copiedCount >= MIN_COPIED_SHARE * trigrams.length;
}
