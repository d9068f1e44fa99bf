import { isDictionaryForm } from '../lexicon.ts';
import { WORD_LISTS } from '../wordLists.ts';
import { hasGroup, hasStemIn, isMainVerb, type Term } from '../terms.ts';
import { canBeHead, createAction, isDataNoun, isResultVerb, type Action, type Slot } from './action.ts';

// These patterns match the folded word.
const VERBAL_NOUN_PATTERN = /([iu]l|[aeiu]n)m[ae]si(n[aeiu]|nd[ae]n?|yl[ae])?$|m[ae]k$/;
const SUBORDINATE_PATTERN = /(m[ae]sini|m[ae]k|[ln][iu]rken)$/;
const USAGE_CONVERB_PATTERN = /^(kullan|yararlan|faydalan)(il)?arak$/;
const AUXILIARY_PATTERN = /^e(tti|tme|tmis|der|di[lpy])/;
const OWN_PARTICIPLE_PATTERN = /[dt][iu]g[iu]m([iu]z)?$|..rken$|[dt][iu]kt[ae]n$|...m[ae]m(l[ae])?$/;
const OTHER_PARTICIPLE_PATTERN = /..(d|[cfhkpst]t)[iu]g[iu]$/;
const ACCUSATIVE_PATTERN = /([iu]n|[aeiou']y|')[iu]$/;
const PLURAL_OBJECT_PATTERN = /l[ae]ri$/;
const OBLIQUE_PATTERN = /((d|[cfhkpst']t)[ae](n|ki)?(?<!\beden)|([iu]n|l[ae]r|[aeiou']y|')[ae])$/;
const POSSESSIVE_PATTERN = /[iu]('?n\w{1,4})?$/;
const INSTRUMENTAL_PATTERN = /l[ae]$/;

// These patterns match the separator after a term.
const CONTEXT_PATTERN =
  /^ (icin|gore|sirasinda|yonelik|iliskin|dair|amaciyla|uzere|dogrultusunda|tarafindan|boyunca|uyarinca|geregi|karsi|once|sonra|ardindan|olarak|altinda|uzerinde\b|icinde)/;
const MEANS_PATTERN = /^ (ile|sayesinde|araciligiyla|yoluyla|uzerinden)\b/;
const LIST_PATTERN = /^(,|\/| ve\b)/;

function isPredicate(term: Term): boolean {
  if (USAGE_CONVERB_PATTERN.test(term.key)) return false;
  return term.isVerb || VERBAL_NOUN_PATTERN.test(term.key) || OWN_PARTICIPLE_PATTERN.test(term.key);
}

function isGenitive(term: Term | undefined): boolean {
  return /[iu]n$/.test(term?.key ?? '');
}

function isParticiple({ key, stems }: Term): boolean {
  return /[^dt][ae]n$|^eden/.test(key) && stems.some((stem) => stem.endsWith('-'));
}

/** Returns the slot of the phrase that `term` ends, or undefined when it modifies the next term. */
function getMarkedSlot(term: Term, nextSeparator: string): Slot | undefined {
  if (CONTEXT_PATTERN.test(nextSeparator)) return 'contextTerms';
  if (MEANS_PATTERN.test(nextSeparator) || USAGE_CONVERB_PATTERN.test(term.key)) return 'meansTerms';
  if (term.isDictionaryForm) return undefined;
  if (OBLIQUE_PATTERN.test(term.key)) return nextSeparator.startsWith(' ait') ? undefined : 'contextTerms';
  if (INSTRUMENTAL_PATTERN.test(term.key)) return 'meansTerms';
  // The `n` of `ürünü` belongs to the root.
  const isAccusative = ACCUSATIVE_PATTERN.test(term.key) && !isDictionaryForm(term.key.slice(0, -1));
  const isObject = isAccusative || (PLURAL_OBJECT_PATTERN.test(term.key) && !LIST_PATTERN.test(nextSeparator));
  return isObject ? 'objectTerms' : undefined;
}

/** Returns true for the object of `raporların sunulması`, `ekibe liderlik ettim` or `bütçeden sorumluydum`. */
function isObliqueObject(term: Term, verb: Term | undefined, nextSeparator: string): boolean {
  if (term.isDictionaryForm || CONTEXT_PATTERN.test(nextSeparator)) return false;
  if (verb && hasGroup(verb, 'leadership') && /([^dtl][ae]|[dt][ae]n)$/.test(term.key)) return true;
  return !verb?.isVerb && isGenitive(term);
}

/** Reads `nouns` from right to left, because a Turkish phrase ends in its head and its case. */
function parseAction(nouns: Term[], verb: Term | undefined, nextSeparator: string): Action {
  const isPurpose = /^ (icin|amaciyla|uzere|yonelik)/.test(nextSeparator);
  const isClaimed = !(verb && isPurpose && isResultVerb(verb));
  const action = { ...createAction(verb), isClaimed };
  let slot: Slot = 'objectTerms';
  let hasHead = false;
  let separator = verb?.separator ?? '';
  for (const term of nouns.toReversed()) {
    const markedSlot: Slot | undefined =
      !hasHead && isObliqueObject(term, verb, separator) ? 'objectTerms' : getMarkedSlot(term, separator);
    // In `görsellerin Canva'da tasarımı`, the context has no possessive for the genitive to belong to.
    const skipsContext: boolean =
      slot === 'contextTerms' &&
      !term.isDictionaryForm &&
      isGenitive(term) &&
      !action.contextTerms.some(({ key }) => POSSESSIVE_PATTERN.test(key));
    slot = markedSlot ?? (skipsContext ? 'objectTerms' : slot);
    // A participle and a genitive have nouns of their own: `bakımı yapan ekip`, `temizlik ve bakım ihalesinin`.
    if (markedSlot === 'objectTerms' && !action.objectTerms.some(isParticiple)) hasHead = false;
    if (LIST_PATTERN.test(separator) && !(term.isDictionaryForm && action.objectTerms.some(isGenitive)))
      hasHead = false;
    separator = term.separator;
    // Someone else's verb, as in `ekibin geliştirdiği sayfa`, is no part of the action.
    if (OTHER_PARTICIPLE_PATTERN.test(term.key) || separator.includes('tarafindan')) continue;
    action[slot].push(term);
    if (hasHead || slot !== 'objectTerms' || !canBeHead(term) || isParticiple(term)) continue;
    action.heads.push(term);
    hasHead = true;
  }
  return action.heads.length > 0 ? action : { ...action, heads: action.objectTerms.filter(isDataNoun) };
}

/** Returns true for `organizasyonu` and `takibi` in `toplantı organizasyonu ve yazışmaların takibi`. */
function endsListItem(term: Term, next: Term | undefined): boolean {
  return (!next || LIST_PATTERN.test(next.separator)) && !term.isDictionaryForm && /[iu]$/.test(term.key);
}

/** Splits the terms of one action into its nouns and its verb, which is the noun in `takip ettim` and `siparişlerin takibi`. */
function splitVerb(terms: Term[]): [nouns: Term[], verb: Term | undefined] {
  const [last, previous] = terms.toReversed();
  if (!last) return [terms, undefined];
  if (
    previous &&
    (AUXILIARY_PATTERN.test(last.key) || (last.isNeutral && last.isVerb && hasGroup(previous, 'support')))
  )
    return [terms.slice(0, -2), previous];
  const isActionNoun = (last.separator === ' ' && isGenitive(previous)) || hasStemIn(WORD_LISTS.indirectVerbs, last);
  return isPredicate(last) || isActionNoun ? [terms.slice(0, -1), last] : [terms, undefined];
}

/** Removes the object of the main verb from `terms` and returns it: `ciroyu` in `ciroyu, paket servisi başlatarak artırdım`. */
function extractFrontedObject(terms: Term[]): Term[] {
  const index = terms.findIndex(({ separator }) => separator.startsWith(','));
  const isList = terms.slice(index + 1).some(({ separator }) => LIST_PATTERN.test(separator));
  return !isList && ACCUSATIVE_PATTERN.test(terms[index - 1]?.key ?? '') ? terms.splice(0, index) : [];
}

export function parseTurkishActions(terms: Term[]): Action[] {
  const isNominal = !terms.some((term) => term.isVerb);
  const actions: Action[] = [];
  let startIndex = 0;
  let frontedTerms: Term[] = [];
  for (const [index, term] of terms.entries()) {
    const next = terms[index + 1];
    const endsClause = /m[iu]s$/.test(term.key) && next?.separator.startsWith(',');
    if (next && !isPredicate(term) && !endsClause && !(isNominal && endsListItem(term, next))) continue;
    const actionTerms = [...frontedTerms, ...terms.slice(startIndex, index + 1)];
    frontedTerms = next && !isMainVerb(term) && term.isVerb ? extractFrontedObject(actionTerms) : [];
    const action = parseAction(...splitVerb(actionTerms), next?.separator ?? '');
    // In `raporu hazırlayıp sundum`, the second verb shares the object of the first; in `yazılmasını sağladım` it does not.
    const previous = actions.at(-1);
    const lacksObject = action.objectTerms.length === 0 && /^ (ve )?$/.test(terms[startIndex]?.separator ?? '');
    const { heads, objectTerms } =
      lacksObject && previous?.isClaimed && !/sini$/.test(previous.verb?.key ?? '') ? previous : action;
    const isSubordinate = SUBORDINATE_PATTERN.test(term.key) && next?.isVerb === false;
    // The object of `açtığım` follows it.
    actions.push({ ...action, isSubordinate, objectTerms, heads: /g[iu]m$/.test(term.key) ? [] : heads });
    startIndex = index + 1;
  }
  return actions;
}
