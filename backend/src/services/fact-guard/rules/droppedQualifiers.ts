import difference from 'lodash/difference.js';
import memoize from 'lodash/memoize.js';
import { isTrainingTaken } from '../actions/action.ts';
import { supportsTerm } from '../concepts.ts';
import type { Evidence, EvidenceClause } from '../evidence.ts';
import type { Figure } from '../figures.ts';
import type { InventedFact } from '../inventedFact.ts';
import { type TermClass } from '../lexicon.ts';
import { WORD_LISTS } from '../wordLists.ts';
import { matchesEveryMention } from '../mentions.ts';
import { getClauseText, selectTopicTerms, type Clause, type Sentence } from '../sentences.ts';
import { hasGroup, hasStemIn, isMainVerb, isSupportingRoleTerm, type Term } from '../terms.ts';
import { listKeptAims } from './aims.ts';

/** Matches a separator and a key that name someone else's part, or a purpose: `katıldığı`, `evidence supporting`. */
const OTHER_ROLE_PATTERN = /([dt][iu]g[iu]|cilar\w*|parts of|participants)$|^ \w+ing$| to \w+$/;

/** Returns true for `helped build a report`, and false for `built a report that helped` or `500 members`. */
function statesSupportingRole({ terms, figures }: Clause): boolean {
  const isOwnRole = (term: Term): boolean =>
    !OTHER_ROLE_PATTERN.test(term.separator + term.key) &&
    !figures.some(({ countedTerms }) => countedTerms[0] === term);
  const firstClaim = terms.find((term) =>
    hasGroup(term, 'support') ? isOwnRole(term) : term.isVerb && !term.isNeutral,
  );
  // `as part of an audit` names the occasion, and `as part of a team` a role.
  const isOccasion =
    firstClaim?.key === 'part of' &&
    firstClaim.separator.endsWith('as ') &&
    !terms.some((term) => hasGroup(term, 'staff'));
  return firstClaim !== undefined && hasGroup(firstClaim, 'support') && !isOccasion;
}

function isQualifier(term: Term): boolean {
  return hasGroup(term, 'support', 'negation', 'absence', 'limitation', 'pending');
}

function listOwnQualifiers(clause: Clause): TermClass[] {
  return clause.terms
    .filter(isQualifier)
    .flatMap((term) => term.providedClasses)
    .filter(
      ({ group }) =>
        ['negation', 'limitation', 'pending'].includes(group) || (group === 'support' && statesSupportingRole(clause)),
    );
}

function isBareQualifier(clause: Clause): boolean {
  const isStatement =
    clause.figures.some(({ unit }) => unit !== 'calendarYear') ||
    clause.terms.some((term) => term.isVerb && hasGroup(term, 'limitation'));
  return !isStatement && selectTopicTerms(clause).length === 0;
}

/** A clause that is only a qualifier, such as `As an intern,`, applies to its whole sentence. */
function listSentenceQualifiers({ clauses }: Sentence): TermClass[] {
  return clauses.filter(isBareQualifier).flatMap(listOwnQualifiers);
}

/** An absence applies only to its noun, which follows `no` and precedes `free` or `olmadan`. */
function listAbsences(term: Term, { terms }: Clause): TermClass[] {
  return terms
    .filter((absence, index) => {
      if (!hasGroup(absence, 'absence')) return false;
      const precedesNoun = /^(no|without|zero|sifir)$/.test(absence.key);
      const nouns = precedesNoun ? terms.slice(index + 1, index + 3) : terms.slice(Math.max(0, index - 1), index);
      return nouns.some((noun) => supportsTerm(noun, term));
    })
    .flatMap(({ providedClasses }) => providedClasses.filter(({ group }) => group === 'absence'));
}

/** Returns false for a term that only says where or how the user worked, and for a skill in a list. */
function isClaimedWork(term: Term, { actions }: Sentence): boolean {
  return actions.some((action) => {
    const { verb, heads, objectTerms } = action;
    if (!verb || isTrainingTaken(action) || (!verb.isVerb && heads.length === 0)) return false;
    if (hasStemIn(WORD_LISTS.usageVerbs, verb)) return false;
    return verb === term || heads.length === 0 || objectTerms.includes(term);
  });
}

function keepsQualifier(qualifier: TermClass, clause: Clause, sentence: Sentence): boolean {
  const hasQualifier = ({ terms }: Clause): boolean =>
    terms.some(({ acceptedClasses }) => acceptedClasses.includes(qualifier));
  const needsOwnQualifier = qualifier.group !== 'limitation' && clause.terms.some(isMainVerb);
  return (
    hasQualifier(clause) ||
    sentence.clauses.some((other) => hasQualifier(other) && (!needsOwnQualifier || isBareQualifier(other)))
  );
}

/** Returns true for `Level 2` in `passed Level 1 and Level 2` when the evidence says `preparing for Level 2`. */
function dropsFigureQualifier(figure: Figure, sentence: Sentence, evidence: Evidence): boolean {
  const sources = evidence
    .findFigureClauses(figure)
    .filter(({ figures }) => figures.some(({ value }) => value === figure.value));
  const isDropped = (qualifier: TermClass): boolean =>
    qualifier.group === 'pending' && !sentence.terms.some(({ acceptedClasses }) => acceptedClasses.includes(qualifier));
  return sources.length > 0 && sources.every((source) => listOwnQualifiers(source).some(isDropped));
}

/** In `ran the project`, only a neutral noun ties the clause to its source. */
function selectSubjectTerms(clause: Clause): Term[] {
  const topicTerms = selectTopicTerms(clause);
  return topicTerms.some((term) => !term.isVerb)
    ? topicTerms
    : clause.terms.filter((term) => !isSupportingRoleTerm(term));
}

/** Finds a clause that states outright what the evidence only states as assisted, negated, partial or planned. */
export function findDroppedQualifiers(sentence: Sentence, evidence: Evidence): InventedFact[] {
  const getSentenceQualifiers = memoize(listSentenceQualifiers);
  const getQualifiers = memoize((source: EvidenceClause) =>
    difference(
      [...listOwnQualifiers(source), ...getSentenceQualifiers(source.sentence)],
      listKeptAims(source, sentence),
    ),
  );
  const dropsQualifier = (term: Term, clause: Clause): boolean =>
    matchesEveryMention(term, evidence, ({ clause: source }) =>
      [...getQualifiers(source), ...listAbsences(term, source)].some(
        (qualifier) =>
          !keepsQualifier(qualifier, clause, sentence) &&
          (qualifier.group !== 'support' || isClaimedWork(term, sentence)),
      ),
    );
  return sentence.clauses
    .filter(
      (clause) =>
        selectSubjectTerms(clause).some((term) => dropsQualifier(term, clause)) ||
        clause.figures.some((figure) => dropsFigureQualifier(figure, sentence, evidence)),
    )
    .map((clause) => ({ category: 'ownership', text: getClauseText(clause, sentence) }));
}
