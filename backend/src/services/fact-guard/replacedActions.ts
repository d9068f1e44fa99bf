import uniqBy from 'lodash/uniqBy.js';
import { findKeywords } from '../keywords/index.ts';
import type { Clause, Sentence } from './clauses.ts';
import {
  collectConcepts,
  hasConceptOf,
  hasStemsOf,
  isModestTerm,
  selectTopicTerms,
  type Concepts,
  type Evidence,
  type EvidenceClause,
  type InventedFact,
} from './evidence.ts';
import { WORD_LISTS } from './lexicon.ts';
import { hasGroup, hasStemIn, isAdjacent, type Term } from './terms.ts';

const FREQUENCY_PATTERN = /^(per|each|every|her) |(dai|week|month|quarter|year|annual)ly$/i;
const TURKISH_VERB_PATTERN = /([dt][ıiuü][mk]?|yorum|[ae]r[ae]k|..[ıiuü]p)$/iu;

function selectNouns(clause: Clause): Term[] {
  return selectTopicTerms(clause).filter((term) => !term.isVerb);
}

function keepsSubject(source: Clause, concepts: Concepts): boolean {
  if (source.terms.some((term) => term.isVerb && !term.isNeutral && hasConceptOf(concepts, term))) return true;
  const nouns = selectNouns(source);
  return nouns.filter((term) => hasConceptOf(concepts, term)).length >= nouns.length / 2;
}

function sharesFigure(source: Clause, { figures }: Clause): boolean {
  return source.figures.some(({ value }) => figures.some((figure) => figure.value === value));
}

/** Returns true when a figure outlives the work it described: `wrote a study for a €2M deal` as `delivered a €2M deal`. */
function movesFigure(clause: Clause, concepts: Concepts, evidence: Evidence): boolean {
  const sources = evidence.clauses.filter((source) => sharesFigure(source, clause));
  return sources.length > 0 && !sources.some((source) => keepsSubject(source, concepts));
}

/** Returns the head noun of the object, which precedes a Turkish verb and follows an English one. */
function findObject(verb: Term, source: Clause): Term | undefined {
  const nouns = selectNouns(source).filter(({ text }) => !FREQUENCY_PATTERN.test(text));
  if (TURKISH_VERB_PATTERN.test(verb.text) && !/ up$/i.test(verb.text)) {
    return nouns.findLast(({ start }) => start < verb.start);
  }
  return nouns.find((noun, index) => {
    const nextNoun = nouns[index + 1];
    return noun.start > verb.start && !(nextNoun && isAdjacent(noun, nextNoun));
  });
}

function isRestated(sourceTerm: Term, { terms }: Clause): boolean {
  const sourceConcepts = collectConcepts([sourceTerm]);
  return hasConceptOf(collectConcepts(terms), sourceTerm) || terms.some((term) => hasConceptOf(sourceConcepts, term));
}

function isRestatedByAlias(sourceTerm: Term, source: Sentence, sentence: Sentence): boolean {
  const match = findKeywords(source.text).find(({ start, end }) => sourceTerm.start >= start && sourceTerm.start < end);
  return match !== undefined && findKeywords(sentence.text).some(({ keyword }) => keyword === match.keyword);
}

/** Returns true when `sentence` keeps the object of `verb`, or the modifier of a general one: `labs` for `lab sessions`. */
function keepsObject(verb: Term, source: EvidenceClause, sentence: Sentence): boolean {
  const object = findObject(verb, source);
  if (!object || hasGroup(object, 'title') || isRestated(object, sentence)) return true;
  if (isRestatedByAlias(object, source.sentence, sentence)) return true;
  const modifier = selectNouns(source).find((noun) => isAdjacent(noun, object));
  return object.isGeneral && isRestated(verb, sentence) && modifier !== undefined && isRestated(modifier, sentence);
}

/** Returns true when `verb` describes other work than `source` does: `took minutes at meetings` as `ran meetings`. */
function replacesAction(verb: Term, source: EvidenceClause, sentence: Sentence, evidence: Evidence): boolean {
  // A list item such as `and prepayments` shares the verb of its sentence.
  const hasOwnVerb = source.terms.some((term) => term.isVerb);
  const sourceVerbs = (hasOwnVerb ? source : source.sentence).terms.filter((term) => term.isVerb);
  const [sourceVerb] = sourceVerbs;
  if (!sourceVerb || isModestTerm(sourceVerb)) return false;

  const isUsage = hasStemIn(WORD_LISTS.usageVerbs, sourceVerb);
  const isAuthorship = hasStemIn(WORD_LISTS.authorshipVerbs, verb);
  const isNewClaim = hasGroup(verb, 'leadership') || (isAuthorship && !hasStemsOf(evidence.concepts, verb));
  const losesObject = hasOwnVerb && !isUsage && !keepsObject(sourceVerb, source, sentence);
  // `prepared reports` restates `reported`; in `ran a shop, reporting sales` the first verb is a further claim.
  const scope = (isNewClaim && sentence.clauses.find(({ terms }) => terms.includes(verb))) || sentence;
  if (sourceVerbs.some((term) => isRestated(term, scope))) return isAuthorship && losesObject;
  return losesObject || (isNewClaim && (isUsage || !sourceVerb.isNeutral));
}

function isReplacement(verb: Term, clause: Clause, sentence: Sentence, evidence: Evidence): boolean {
  const isNewVerb = !hasStemsOf(evidence.concepts, verb) && !hasGroup(verb, 'increase', 'decrease');
  if (isNewVerb && movesFigure(clause, collectConcepts(sentence.terms), evidence)) return true;
  const nouns = selectNouns(clause);
  const sources = evidence.clauses.filter(
    (source) => sharesFigure(source, clause) || nouns.some((noun) => hasConceptOf(source.concepts, noun)),
  );
  return (
    !clause.terms.some((term) => isModestTerm(term) && (term === verb || isAdjacent(term, verb))) &&
    !hasStemIn(WORD_LISTS.usageVerbs, verb) &&
    sources.length > 0 &&
    sources.every((source) => replacesAction(verb, source, sentence, evidence))
  );
}

/** Finds a verb that takes over the nouns or figures of a different action. */
export function findReplacedActions(sentence: Sentence, evidence: Evidence): InventedFact[] {
  return sentence.clauses.flatMap((clause) =>
    uniqBy(clause.terms, 'text')
      .filter((term) => term.isVerb && isReplacement(term, clause, sentence, evidence))
      .map((verb) => ({ category: 'ownership', text: verb.text })),
  );
}
