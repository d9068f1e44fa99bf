import { restatesAny } from '../concepts.ts';
import { hasEnglishPlural, hasTurkishCase } from '../countedTerms.ts';
import type { Figure } from '../figures.ts';
import type { Term } from '../terms.ts';

const GROUP_NOUN_PATTERN = /\b(teams|groups|crews|classes)\b|(?<!l[iu] )\b(eki[pb]|takim|gru[pb]|sinif)(\w|$)/;
/** A possessive and a case ending, unless the word is a verbal noun such as `bulunmasına`. */
const TURKISH_COMPOUND_HEAD_PATTERN = /(?<![ln]m[ae]s)[iu](n([aeiu]|[iu]n|d[ae]n?)|yl[ae])$/;

/** One word of a phrase is enough here: `students` restates `high school students`. */
function includesNoun(terms: Term[], noun: Term): boolean {
  return restatesAny(terms, [noun]) || terms.some(({ stems }) => stems.some((stem) => noun.stems.includes(stem)));
}

function isHyphenated({ end }: Figure, term: Term): boolean {
  return term.start === end + 1 && term.separator.endsWith('-');
}

/** A hyphen ties a number to one word: `a 12-block housing project` counts blocks. */
function listFollowingTerms(figure: Figure): Term[] {
  const terms = figure.countedTerms.filter(({ start }) => start >= figure.end);
  return terms[0] && isHyphenated(figure, terms[0]) ? [terms[0]] : terms;
}

/** Returns true for `8 teams` and `8 grup`, and false for `groups of 8` and `8 üyeli ekip`. */
function countsGroups(figure: Figure): boolean {
  const keys = listFollowingTerms(figure).map(({ key }) => key);
  return GROUP_NOUN_PATTERN.test(keys.join(' '));
}

/** Returns true for `four schools` from `four school classes`. The English plural marks what is counted. */
function countsOtherPlural(figure: Figure, source: Figure, sourceVerbs: Term[]): boolean {
  const [noun, sourceNoun] = [figure, source].map((other) =>
    listFollowingTerms(other).findLast((term) => hasEnglishPlural(term) || isHyphenated(other, term)),
  );
  return noun !== undefined && sourceNoun !== undefined && !includesNoun([sourceNoun, ...sourceVerbs], noun);
}

/** Returns true for `22 sektörün uzmanları` from `22 sektör uzmanıyla`: the count ends before the compound's head. */
function countsTurkishModifier(figure: Figure, source: Figure): boolean {
  const [noun, sourceNoun] = [figure, source].map(({ countedTerms }) => countedTerms.at(-1));
  if (!noun || !sourceNoun || !hasTurkishCase(noun)) return false;
  return TURKISH_COMPOUND_HEAD_PATTERN.test(sourceNoun.key) && !includesNoun(figure.countedTerms, sourceNoun);
}

export function countsSameThing(figure: Figure, source: Figure, sourceVerbs: Term[]): boolean {
  const [noun] = figure.countedTerms;
  if (!noun) return true;
  if (figure.unit === 'count') {
    // A score counts nothing: `88 puan`.
    if (source.unit === 'point') return !hasEnglishPlural(noun) && !hasTurkishCase(noun);
    if (countsOtherPlural(figure, source, sourceVerbs) || countsTurkishModifier(figure, source)) return false;
  }
  if (source.countedTerms.length === 0) return true;
  if (countsGroups(figure) && !countsGroups(source)) return false;
  const [terms, sourceTerms] = [listFollowingTerms(figure), listFollowingTerms(source)];
  // `a firm of 400` restates `a 400-person firm`.
  return terms.length > 0 && sourceTerms.length > 0
    ? terms.some((term) => includesNoun(sourceTerms, term))
    : figure.countedTerms.some((term) => includesNoun(source.countedTerms, term));
}
