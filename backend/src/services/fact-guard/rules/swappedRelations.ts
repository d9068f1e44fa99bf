import { findKeywords } from '../../keywords/index.ts';
import type { Evidence } from '../evidence.ts';
import type { InventedFact } from '../inventedFact.ts';
import { matchesEveryMention, type Mention } from '../mentions.ts';
import type { Sentence } from '../sentences.ts';
import { isAdjacent, type Term } from '../terms.ts';

type Relation = 'origin' | 'destination' | 'employer' | 'client';

/** Each pattern matches a folded noun in brackets, between its separators. */
const RELATION_PATTERNS: [Relation, RegExp][] = [
  ['origin', /\bfrom (the |an? )?\[|(d|[cfhkpst']t)[ae]n\]/],
  ['employer', /\bat \[|'n?[dt][ae]\]|\] bunyesinde/],
  ['client', /\bfor \[|\] icin/],
  ['destination', /\b(in)?to (the |an? )?\[|([iu]n|c[ae]y|'y?)[ae]\]/],
];

function getRelation({ term, sentence: { terms } }: Omit<Mention, 'clause'>): Relation | undefined {
  const index = terms.indexOf(term);
  // In `worked for Arçelik`, the client is the employer.
  if (term.isVerb || (term.separator === ' for ' && terms[index - 1]?.stems.includes('work'))) return undefined;
  const phrase = `${term.separator}[${term.isDictionaryForm ? '' : term.key}]${terms[index + 1]?.separator ?? ''}`;
  return RELATION_PATTERNS.find(([, pattern]) => pattern.test(phrase))?.[0];
}

/** Returns true for a client, a recipient, a sender or a brand: `Bosch` in `sold Bosch appliances`. */
function isThirdParty(source: Mention): boolean {
  const isModifier = source.sentence.actions.some(
    ({ verb, heads }) => verb?.isNeutral === false && heads.some((head) => isAdjacent(source.term, head)),
  );
  const head = source.sentence.terms.find((term) => isAdjacent(source.term, term)) ?? source.term;
  const relation = getRelation(source) ?? getRelation({ ...source, term: head });
  return relation ? relation !== 'employer' : isModifier;
}

/** Finds a reversed direction (`from Turkish into English`) and a third party that became the employer. */
export function findSwappedRelations(sentence: Sentence, evidence: Evidence): InventedFact[] {
  const termsByRelation = Map.groupBy(sentence.terms, (term) => getRelation({ term, sentence }));
  const selectChangedTerms = (relation: Relation, isChanged: (source: Mention) => boolean): Term[] =>
    (termsByRelation.get(relation) ?? []).filter((term) => matchesEveryMention(term, evidence, isChanged));
  const origins = selectChangedTerms('origin', (source) => getRelation(source) === 'destination');
  const destinations = selectChangedTerms('destination', (source) => getRelation(source) === 'origin');
  // A common noun has several classes, and `Jira'da` names a tool.
  const employers = selectChangedTerms('employer', isThirdParty).filter(
    ({ providedClasses, text }) => providedClasses.length < 2 && findKeywords(text)[0]?.keyword.category !== 'tool',
  );
  return employers.concat(origins.length > 0 ? destinations : []).map(({ text }) => ({ category: 'claim', text }));
}
