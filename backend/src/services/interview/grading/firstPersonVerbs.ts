import type { Language } from '@kerteriz/shared/locale';
import { collectIndexes, type Span, type Word } from '../../grading/terms.ts';
import type { TermSpans } from './lexicon.ts';

/** Verbs that narrate an event and whose subject is "I" or "we". */
export type FirstPersonVerbs = Record<Person, Span[]>;
type Person = 'singular' | 'plural';

const MIN_EVENT_FACT_COUNT = 2;

const TURKISH_PAST_PATTERN = /^[a-z]{2,}[dt][iu][mk]$/;
/** Negative, continuous, conditional and copular forms, which report no completed action. */
const TURKISH_NON_ACTION_PATTERN = /(..m[ae]|yor|[aeiu]y|[ae]c[ae]k|m[ae]z)[dt][iu][mk]$/;
const TURKISH_PRESENT_PATTERN = /^[a-z]+(?<!m)[iu]yoru[mz]$/;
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
function findTurkishVerbs(words: Word[], terms: TermSpans, acceptsPresent: boolean): FirstPersonVerbs {
  const verbs: FirstPersonVerbs = { singular: [], plural: [] };
  const nonVerbs = collectIndexes(terms.nonVerbs);
  let converbs: Span[] = [];
  words.forEach(({ key }, index) => {
    if (nonVerbs.has(index)) return;
    const span = { first: index, last: index, key };
    if (TURKISH_CONVERB_PATTERN.test(key)) converbs.push(span);
    const isPast = TURKISH_PAST_PATTERN.test(key) && !TURKISH_NON_ACTION_PATTERN.test(key);
    if (!isPast && !(acceptsPresent && TURKISH_PRESENT_PATTERN.test(key))) return;
    const ownConverbs = converbs.filter(({ first }) => index - first <= MAX_CONVERB_DISTANCE);
    // An auxiliary, as in "analiz ettim", is told apart by its noun.
    const verb = /^(etti|yapti|ediyor|yapiyor)/.test(key) ? { ...span, key: words[index - 1]?.key ?? key } : span;
    verbs[key.endsWith('m') ? 'singular' : 'plural'].push(...ownConverbs, verb);
    converbs = [];
  });
  return verbs;
}

/** A verb counts right after its subject, or later in a series, as in "I pulled the data, built a model and…". */
function findEnglishVerbs(words: Word[], terms: TermSpans, acceptsPresent: boolean): FirstPersonVerbs {
  const verbs: FirstPersonVerbs = { singular: [], plural: [] };
  const irregularVerbs = new Set(terms.irregularVerbs.map(({ first }) => first));
  const nonVerbs = collectIndexes(terms.nonVerbs);
  const adverbs = collectIndexes(terms.adverbs);
  const determiners = collectIndexes(terms.determiners);
  const baseVerbs = new Set(terms.baseVerbs.map(({ first }) => first));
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
    const followsConjunction = /^(and|then)$/.test(previousKey);
    // Most base forms are also nouns, so a present-tense verb needs its subject or an object beside it.
    const hasObject = determiners.has(index + 1) && !determiners.has(index - 1) && previousKey !== 'to';
    const canBePresent = acceptsPresent && (adjacentSubject !== undefined || hasObject);
    const isVerb =
      irregularVerbs.has(index) ||
      ((acceptsBaseForm || canBePresent) && baseVerbs.has(index)) ||
      (key.endsWith('ed') && !nonVerbs.has(index));
    const hasOtherSubject = /^(was|were|been|is|are|had|has|which|that|who|it|this)$/.test(previousKey);
    const continuesSeries =
      infinitiveLeads.has(index - 1) || followsConjunction || (determiners.has(index + 1) && !hasOtherSubject);
    const seriesSubject = continuesSeries && mainSubject && verbs[mainSubject].length > 0 ? mainSubject : null;
    const person = adjacentSubject === undefined ? seriesSubject : adjacentSubject;
    if (person && isVerb) verbs[person].push({ first: index, last: index, key });
    if (!adverbs.has(index) && !key.endsWith('ly')) adjacentSubject = subject;
  }
  return verbs;
}

/** The present tense counts only where dates and `numbers` outweigh generalities; otherwise it describes a habit. */
export function findFirstPersonVerbs(
  words: Word[],
  terms: TermSpans,
  numbers: Span[],
  language: Language,
): FirstPersonVerbs {
  const acceptsPresent =
    terms.timeAnchors.length + numbers.length >= MIN_EVENT_FACT_COUNT * (1 + terms.generalities.length);
  return (language === 'tr' ? findTurkishVerbs : findEnglishVerbs)(words, terms, acceptsPresent);
}
