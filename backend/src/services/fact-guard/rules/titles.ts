import { foldText } from '@kerteriz/shared/text';
import { providesClassOf } from '../concepts.ts';
import type { Evidence } from '../evidence.ts';
import { findWordEntry } from '../lexicon.ts';
import { findSupportingMentions, type Mention } from '../mentions.ts';
import type { Sentence } from '../sentences.ts';
import { hasCaseEnding, hasGroup, isAdjacent, isPlural, type Term } from '../terms.ts';

const MAX_TITLE_TERM_COUNT = 4;
const MAX_TITLE_LENGTH = 64;
const OWN_TITLE_PREFIX_PATTERN =
  /\b(as|am|was|became|(role|capacity|position) of|promot(ed|ion) (from|(from( \S+){1,3} )?(in)?to))( (?!(?:for|to|with|by) )[a-z&'.-]+){1,5}$/;
const OWN_TITLE_SUFFIX_PATTERN =
  /^([a-z&]+ ){1,3}(olarak|oldum|oldugum|iken|sifatiyla|unvaniyla|statusu|seviyesi|duzeyi|kadrosu|rolu|pozisyonu|gorevi)|^([a-z]+ ){0,2}[a-z]+[iu]y[iu]m\b/;
/** After these words, even a plural is the user's title: `acted as external auditors`. */
const ROLE_PREFIX_PATTERN = /\b(acted|served|worked) as ((?!(for|to|with|by|of) )\S+ ){0,3}[a-z]+$/;
/** The Turkish for `I was` and `while I was`: `antrenörüydüm`, `müdürüyken`. */
const COPULA_PATTERN = /([dt][iu]m|ken)$/;
/** A plural or a Turkish case ending, except on the name of a post: `uzmanlığa`. */
const INFLECTED_TITLE_PATTERN = /(?<!l[iu]g\w*)([^s]s|l[iu]|[iu]n|[ae]|l[ae]ri?|[dt][ae]n)$/;
/** `mentorluk` in `mentorluk yaptım` gives the user the title `mentor`. */
const POST_NAME_PATTERN = /l[iu](k|g[iu](n[iu])?)$/;
/** `as` with an article and one word, or with a phrase that ends like an occupation: `as engagement partner`. */
const UNLISTED_TITLE_PATTERN =
  /(?<!(well|such) )\bas ((an?|the) \S+|((?!(of|for|to|in|on|at|by|as) )[a-z'-]+ ){0,4}\w{3,}([eo]ry?|ist|(?<!m)[ae]nt|ian|ive|person|man))$/i;
const TURKISH_ADVERB_PATTERN = /([ae]l|[iu]k|if|l[iu]|ari|[kmv]i|nce|ine) olarak/;
const OTHER_TITLE_PREFIX_PATTERN = /\b(for|to|with|by|under|alongside|my|seeking|targeting|aspiring)( [a-z&]+){1,5}$/;
const OTHER_TITLE_SUFFIX_PATTERN =
  /^([a-z]+ ){1,3}(exam|candidate|ile|icin|(gozetimi|nezareti|esligi|kontrolu|onayi|aday|sinav|sertifikasi)[a-z]*|yaninda|adina|tarafindan)\b/;

/** Returns true when the sentence gives the title to the user, and not to someone the user worked with. */
function isOwnTitle({ text, terms, actions, figures }: Sentence, title: Term): boolean {
  const before = foldText(text.slice(Math.max(0, title.start - MAX_TITLE_LENGTH), title.end));
  const after = foldText(text.slice(title.start, title.end + MAX_TITLE_LENGTH));
  if (COPULA_PATTERN.test(title.key) || ROLE_PREFIX_PATTERN.test(before)) return true;
  if (!title.isDictionaryForm && INFLECTED_TITLE_PATTERN.test(title.key)) return false;
  if (OWN_TITLE_PREFIX_PATTERN.test(before) || OWN_TITLE_SUFFIX_PATTERN.test(after)) return true;
  const isCounted = figures.some(
    ({ unit, start, countedTerms }) => unit === 'count' && start < title.start && countedTerms.includes(title),
  );
  const isModifier = terms.some((term) => term.start === title.end + 1 && hasCaseEnding(term));
  const isObject =
    isCounted || isModifier || OTHER_TITLE_PREFIX_PATTERN.test(before) || OTHER_TITLE_SUFFIX_PATTERN.test(after);
  // `Accountant who prepared the budget` starts with an action that has no verb.
  const opensSentence = !actions[0]?.verb && actions[0]?.objectTerms.includes(title) === true;
  return !isObject && (opensSentence || !terms.some((term) => term.isVerb));
}

/** Returns true for `as lead` when the evidence has a line with no verb, such as `Lead Animator`, that starts with the word. */
export function isInTitleLine(title: Term, evidence: Evidence): boolean {
  const lastWord = foldText(title.text).split(' ').at(-1);
  return evidence.clauses.some(
    ({ terms, sentence }) =>
      sentence.terms.length <= MAX_TITLE_TERM_COUNT &&
      foldText(terms[0]?.text ?? '') === lastWord &&
      !sentence.terms.some((term) => term.isVerb),
  );
}

/** Returns true for a noun outside the list of titles that the sentence uses as one: `as a customs broker`. */
function isUnlistedTitle({ text, terms }: Sentence, term: Term): boolean {
  const isFree = term.isNeutral || term.isGeneral || findWordEntry(term.stemsByWord.at(-1))?.isNeutral;
  if (isFree || term.isVerb || hasGroup(term, 'limitation', 'frequency', 'scope', 'level', 'support', 'staff'))
    return false;
  const before = text.slice(Math.max(0, term.start - MAX_TITLE_LENGTH), term.end);
  const after = foldText(text.slice(term.end - 3, term.end + 10));
  const endsPhrase = !terms.some(({ start }) => start === term.end + 1);
  return (
    (endsPhrase && UNLISTED_TITLE_PATTERN.test(before)) ||
    (/ (olarak|sifatiyla|unvaniyla)/.test(after) && !TURKISH_ADVERB_PATTERN.test(after))
  );
}

/** Returns false for `arabuluculuk` in `arabuluculuk toplantıları`, where the post describes another noun. */
function namesPost(title: Term, terms: Term[]): boolean {
  if (terms.some((term) => isAdjacent(title, term) && isPlural(term) && !term.isNeutral)) return false;
  return terms.some((term) => (term === title || hasGroup(term, 'rank')) && POST_NAME_PATTERN.test(term.key));
}

/** Returns true when the sentence gives the user a title that the evidence gives to no one, or to someone else. */
export function isMisattributedTitle(sentence: Sentence, title: Term, evidence: Evidence): boolean {
  const isListed = hasGroup(title, 'title');
  if (!isListed && !isUnlistedTitle(sentence, title)) return false;
  const isHeld = ({ term, clause }: Mention): boolean =>
    (!isListed || providesClassOf(term, title)) &&
    (term.isVerb || namesPost(term, clause.terms) || isOwnTitle(clause.sentence, term));
  return isOwnTitle(sentence, title) && !findSupportingMentions(title, evidence).some(isHeld);
}
