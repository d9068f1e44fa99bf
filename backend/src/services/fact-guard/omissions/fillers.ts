import { z } from 'zod';
import { loadContent } from '../../../loadContent.ts';
import { getAgent } from '../alignment/agents.ts';
import type { Counterparts } from '../alignment/alignWords.ts';
import type { Word } from '../alignment/words.ts';
import { stemSetSchema } from '../wordLists.ts';
import { hasStemIn } from '../terms.ts';

const { fillers, classifiers, settingNouns, measureNouns, strongVerbs, linkingVerbs } = loadContent(
  'fact-guard/omissions.yaml',
  z.object({
    fillers: stemSetSchema,
    classifiers: stemSetSchema,
    settingNouns: stemSetSchema,
    measureNouns: stemSetSchema,
    strongVerbs: stemSetSchema,
    linkingVerbs: stemSetSchema,
  }),
);

function isFillerNoun(word: Word): boolean {
  const { term, phrase, next, sentence } = word;
  if (next?.figure && next.separator.startsWith('of') && hasStemIn(measureNouns, word)) return true;
  const isSetting = sentence.actions.some(({ contextTerms, meansTerms }) =>
    [...contextTerms, ...meansTerms].some((other) => other === term),
  );
  return phrase[0] !== word && (hasStemIn(classifiers, word) || (isSetting && hasStemIn(settingNouns, word)));
}

function isFillerVerb(word: Word, counterparts: Counterparts): boolean {
  const { term, inflection, separator, previous, next, sentence } = word;
  const isVerbForm = word.isVerb || term?.isVerb === true || /gerund|participle|verbalNoun|converb/i.test(inflection);
  // The lexicon lists `çalışan` as a noun.
  const isRelative =
    /\b(that|which)$/.test(separator) || (/[ae]n$/.test(word.key) && previous?.inflection === 'locative');
  const object = sentence.language === 'en' ? next : previous;
  const isLink = getAgent(word) !== 'user' || counterparts.get(object)?.isVerb === true;
  if (hasStemIn(linkingVerbs, word)) return isLink && (isVerbForm || isRelative);
  return isVerbForm && hasStemIn(strongVerbs, word);
}

/** Returns true for a word that a rewrite may omit. */
export function isFiller(word: Word, counterparts: Counterparts): boolean {
  return (
    word.term?.isNeutral === true || hasStemIn(fillers, word) || isFillerNoun(word) || isFillerVerb(word, counterparts)
  );
}
