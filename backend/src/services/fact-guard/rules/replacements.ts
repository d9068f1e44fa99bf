import maxBy from 'lodash/maxBy.js';
import { collectConcepts, hasStemsOf, restatesAny } from '../concepts.ts';
import type { Evidence } from '../evidence.ts';
import { WORD_LISTS } from '../lexicon.ts';
import type { Sentence } from '../sentences.ts';
import { hasStemIn, type Term } from '../terms.ts';

/** Returns the specific terms that `sentence` omits from the evidence sentence that it is closest to. */
function listOmittedTerms({ terms }: Sentence, { sentences }: Evidence): Term[] {
  const concepts = collectConcepts(terms);
  const isKept = (source: Term): boolean => hasStemsOf(concepts, source) || restatesAny([source], terms);
  const sourceTerms = maxBy(sentences, (source) => source.terms.filter(isKept).length)?.terms ?? [];
  return sourceTerms.filter(
    (term) => !term.isNeutral && !hasStemIn(WORD_LISTS.dutyWords, term) && !term.stems.includes('aim') && !isKept(term),
  );
}

/** Returns true when a free word states a new fact by replacing another: `submitted` for `drafted`, `total` for `organic`. */
export function replacesSpecificTerm(term: Term, sentence: Sentence, evidence: Evidence): boolean {
  if (hasStemIn(WORD_LISTS.claimingWords, term)) return listOmittedTerms(sentence, evidence).length > 0;
  const isGeneralVerb = term.isVerb && term.isGeneral && !term.isNeutral;
  return isGeneralVerb && listOmittedTerms(sentence, evidence).some(({ isVerb }) => isVerb);
}
