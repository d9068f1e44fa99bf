import type { Sentence } from '../clauses.ts';
import { findMentions, type Evidence, type InventedFact } from '../evidence.ts';
import type { Term } from '../terms.ts';

type Relation = 'origin' | 'destination' | 'employer' | 'client';

/** Each pattern matches a folded noun in brackets, between its separators. */
const RELATION_PATTERNS: [Relation, RegExp][] = [
  ['origin', /\bfrom (the |an? )?\[|(d|[cfhkpst']t)[ae]n\]/],
  ['employer', /\bat \[|'n?[dt][ae]\]|\] bunyesinde/],
  ['client', /\bfor \[|\] icin/],
  ['destination', /\b(in)?to (the |an? )?\[|([iu]n|[aeiou']y|')[ae]\]/],
];

function getRelation(term: Term, { terms }: Sentence): Relation | undefined {
  const index = terms.indexOf(term);
  // In `worked for Arçelik`, the client is the employer.
  if (term.isVerb || terms[index - 1]?.stems.some((stem) => stem === 'work')) return undefined;
  const phrase = `${term.separator}[${term.isDictionaryForm ? '' : term.key}]${terms[index + 1]?.separator ?? ''}`;
  return RELATION_PATTERNS.find(([, pattern]) => pattern.test(phrase))?.[0];
}

function selectChangedTerms(sentence: Sentence, evidence: Evidence, before: Relation, after: Relation): Term[] {
  return sentence.terms.filter((term) => {
    const mentions = getRelation(term, sentence) === after ? findMentions(term, evidence) : [];
    return mentions.length > 0 && mentions.every((source) => getRelation(source.term, source.sentence) === before);
  });
}

/** Finds a reversed direction (`from Turkish into English`) and a client that became the employer. */
export function findSwappedRelations(sentence: Sentence, evidence: Evidence): InventedFact[] {
  const newOrigins = selectChangedTerms(sentence, evidence, 'destination', 'origin');
  const reversedTerms = newOrigins.length > 0 ? selectChangedTerms(sentence, evidence, 'origin', 'destination') : [];
  const newEmployers = selectChangedTerms(sentence, evidence, 'client', 'employer').filter(
    ({ providedClasses }) => providedClasses.length === 0,
  );
  return [...reversedTerms, ...newEmployers].map(({ text }) => ({ category: 'claim', text }));
}
