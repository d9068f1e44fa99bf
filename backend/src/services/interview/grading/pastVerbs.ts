import type { Language } from '@kerteriz/shared/locale';
import type { TermSpans } from './lexicon.ts';
import { collectIndexes, type Span, type Word } from './terms.ts';

/** Past-tense verbs whose subject is "I" or "we". */
export type PastVerbs = Record<Person, Span[]>;
type Person = 'singular' | 'plural';

const TURKISH_PAST_PATTERN = /^[a-z]{2,}[dt][iu][mk]$/;
/** Negative, continuous,  conditional and copular forms, which report no completed action. */
const TURKISH_NON_ACTION_PATTERN = /(..m[ae]|yor|[aeiu]y|[ae]c[ae]k|m[ae]z)[dt][iu][mk]$/;
const TURKISH_CONVERB_PATTERN = /^[a-z]{2,}([ae]r[ae]k|[iu]p)$/;
const MAX_CONVERB_DISTANCE = 10;

const ENGLISH_SUBORDINATOR_PATTERN = /^(because|that|which|where|why|how|if|whether|until)$/;
const ENGLISH_SUBJECTS = new Map<string, Person | null>([
  ['i', 'singular'],
  ['ive', 'singular'],
  ['we', 'plural'],
  ['weve', 'plural'],
  ['he', null],
  ['she', null],
  ['they', null],
]);

/** A converb, as in "inceleyip sundum", takes the person of the finite verb after it. */
function findTurkishVerbs(words: Word[], terms: TermSpans): PastVerbs {
  const verbs: PastVerbs = { singular: [], plural: [] };
  const nonVerbs = collectIndexes(terms.nonVerbs);
  let converbs: Span[] = [];
  words.forEach(({ key }, index) => {
    if (nonVerbs.has(index)) return;
    const span = { first: index, last: index, key };
    if (TURKISH_CONVERB_PATTERN.test(key)) converbs.push(span);
    if (!TURKISH_PAST_PATTERN.test(key) || TURKISH_NON_ACTION_PATTERN.test(key)) return;
    const ownConverbs = converbs.filter(({ first }) => index - first <= MAX_CONVERB_DISTANCE);
    // An auxiliary, as in "analiz ettim", is told apart by its noun.
    const verb = /^(et|yap)ti/.test(key) ? { ...span, key: words[index - 1]?.key ?? key } : span;
    verbs[key.endsWith('m') ? 'singular' : 'plural'].push(...ownConverbs, verb);
    converbs = [];
  });
  return verbs;
}

/** A verb counts right after its subject, or later in a series, as in "I pulled the data, built a model and…". */
function findEnglishVerbs(words: Word[], terms: TermSpans): PastVerbs {
  const verbs: PastVerbs = { singular: [], plural: [] };
  const irregularVerbs = new Set(terms.irregularVerbs.map(({ first }) => first));
  const nonVerbs = collectIndexes(terms.nonVerbs);
  const adverbs = collectIndexes(terms.adverbs);
  const determiners = collectIndexes(terms.determiners);
  const baseVerbs = collectIndexes(terms.baseVerbs);
  const infinitiveLeads = collectIndexes(terms.infinitiveLeads);
  /** After "what I did was", a base form reports a past action. */
  let acceptsBaseForm = false;
  let mainSubject: Person | null = null;
  /** Set from a pronoun until its verb. */
  let adjacentSubject: Person | null | undefined;

  for (const [index, { key }] of words.entries()) {
    const subject = ENGLISH_SUBJECTS.get(key);
    const previousKey = words[index - 1]?.key ?? '';
    if (subject !== undefined && !ENGLISH_SUBORDINATOR_PATTERN.test(previousKey)) mainSubject = subject;
    acceptsBaseForm = infinitiveLeads.has(index) || (acceptsBaseForm && subject === undefined);
    const isPast =
      irregularVerbs.has(index) ||
      (acceptsBaseForm && baseVerbs.has(index)) ||
      (key.endsWith('ed') && !nonVerbs.has(index));
    const hasOtherSubject = /^(was|were|been|is|are|had|has|which|that|who|it|this)$/.test(previousKey);
    const continuesSeries =
      infinitiveLeads.has(index - 1) ||
      /^(and|then)$/.test(previousKey) ||
      (determiners.has(index + 1) && !hasOtherSubject);
    const seriesSubject = continuesSeries && mainSubject && verbs[mainSubject].length > 0 ? mainSubject : null;
    const person = adjacentSubject === undefined ? seriesSubject : adjacentSubject;
    if (person && isPast) verbs[person].push({ first: index, last: index, key });
    if (!adverbs.has(index) && !key.endsWith('ly')) adjacentSubject = subject;
  }
  return verbs;
}

export function findPastVerbs(words: Word[], terms: TermSpans, language: Language): PastVerbs {
  return language === 'tr' ? findTurkishVerbs(words, terms) : findEnglishVerbs(words, terms);
}
