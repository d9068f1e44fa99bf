import takeWhile from 'lodash/takeWhile.js';
import type { Evidence } from '../evidence.ts';
import { WORD_LISTS } from '../wordLists.ts';
import type { Sentence } from '../sentences.ts';
import { hasGroup, hasStemIn, type Term } from '../terms.ts';

/** Returns the phrase after `responsible for`, or the word before `sorumlu`. */
function listDutyTerms(claim: Term, terms: Term[]): Term[] {
  const index = terms.indexOf(claim);
  if (!claim.key.startsWith('respons'))
    return terms
      .slice(0, index)
      .filter((term) => !term.isNeutral)
      .slice(-1);
  const phrase = takeWhile(terms.slice(index + 1), ({ separator }, offset) => offset === 0 || separator === ' ');
  return [...phrase.slice(0, 1), ...phrase.slice(-1)];
}

/** Returns true for `responsible` in `responsible for planning shifts` when the evidence says `planned shifts`. */
export function namesOwnDuty(claim: Term, { terms }: Sentence, evidence: Evidence): boolean {
  if (!hasStemIn(WORD_LISTS.dutyWords, claim) || hasGroup(claim, 'title')) return false;
  return listDutyTerms(claim, terms)
    .flatMap((duty) => evidence.findMentions(duty))
    .some(
      ({ term, sentence }) =>
        !sentence.terms.some((other) => hasGroup(other, 'support')) &&
        sentence.actions.some(({ verb, heads, isClaimed }) => {
          const isLightVerb = verb?.isNeutral && !hasStemIn(WORD_LISTS.usageVerbs, verb);
          return isClaimed && (verb === term || (isLightVerb && heads.includes(term)));
        }),
    );
}
