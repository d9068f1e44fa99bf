import { listMissingWords } from '../alignment/alignWords.ts';
import { restatesAny } from '../concepts.ts';
import type { Evidence } from '../evidence.ts';
import { WORD_LISTS } from '../wordLists.ts';
import type { Sentence } from '../sentences.ts';
import { hasStemIn, type Term } from '../terms.ts';

function isSpecificTerm(term: Term): boolean {
  return !term.isNeutral && !hasStemIn(WORD_LISTS.dutyWords, term) && !term.stems.includes('aim');
}

/** Returns the specific terms that `sentence` omits from its source sentence. */
function listOmittedTerms(sentence: Sentence, evidence: Evidence): Term[] {
  const { sourceWords, words, counterparts } = evidence.getAlignment(sentence);
  return listMissingWords(sourceWords, words, counterparts)
    .flatMap(({ term }) => term ?? [])
    .filter((term) => isSpecificTerm(term) && !restatesAny([term], sentence.terms));
}

/** Returns true when a free word states a new fact by replacing another: `submitted` for `drafted`, `total` for `organic`. */
export function replacesSpecificTerm(term: Term, sentence: Sentence, evidence: Evidence): boolean {
  if (hasStemIn(WORD_LISTS.claimingWords, term)) return listOmittedTerms(sentence, evidence).length > 0;
  const isGeneralVerb = term.isVerb && term.isGeneral && !term.isNeutral;
  return isGeneralVerb && listOmittedTerms(sentence, evidence).some(({ isVerb }) => isVerb);
}
