import { capitalizeFirstLetter, toLowerCase } from '@kerteriz/shared/text';
import { conjugateFirstPerson } from '@kerteriz/shared/turkish';
import { TURKISH } from './lexicon.ts';
import { isCommonWord, isFirstPersonVerb, isProperName, uncapitalizeSentence } from './turkishVocabulary.ts';

const CHANGE_VERBS = TURKISH.changeVerbs.map((verb) => conjugateFirstPerson(verb, 'past'));
const RATE_PATTERN = /^(gün|hafta|ay|yıl)d[ae] /;
const FREQUENCY_PATTERN = /(^| )(günlük|haftalık|aylık|yıllık) /i;
/** An adverbial of scope, such as "40 çalışan için", reads best at the start. One of manner or time precedes the verb. */
const SCOPE_PATTERN = /( için|(?<! oranın| için)[dt][ae])$/;
const CONVERB_PATTERN = /(?<! ol)[ae]r[ae]k( |$)/;

/** Opens `sentence` with `phrase`. Returns null when its first word may be a name or it has another frequency. */
export function prependPhrase(sentence: string, phrase: string): string | null {
  if (/[:;]/.test(sentence) || (RATE_PATTERN.test(phrase) && FREQUENCY_PATTERN.test(sentence))) return null;
  const continuation = uncapitalizeSentence(sentence);
  const opening = isProperName(phrase.split(' ')[0] ?? '') ? phrase : capitalizeFirstLetter(phrase, 'tr');
  return continuation && `${opening} ${continuation}`;
}

/** Only an accusative object can be separated from its verb: `Raporları Excel kullanarak hazırladım`. */
function insertBeforeVerb(sentence: string, adverbial: string): string | null {
  const words = sentence.split(' ');
  const isCompoundVerb = /^(ettim|ediyorum)$/.test(words.at(-1) ?? '');
  const verbIndex = words.length - (isCompoundVerb ? 2 : 1);
  const object = words[verbIndex - 1] ?? '';
  const isAccusative = /[ıiuü]n[ıiuü]$|[ae]y[ıi]$/.test(object)
    ? !isCommonWord(object)
    : isCompoundVerb && /l[ae]r[ıi]$/.test(object);
  const isSingleClause = !words.slice(0, verbIndex).some(isFirstPersonVerb) && !CONVERB_PATTERN.test(sentence);
  return isAccusative && isSingleClause ? words.toSpliced(verbIndex, 0, adverbial).join(' ') : null;
}

/** Returns true when `sentence` already has the adverbial's postposition, converb, counted noun or recipient. */
function isRedundant(sentence: string, adverbial: string): boolean {
  const lowerCaseSentence = ` ${toLowerCase(sentence, 'tr')}`;
  const countedNoun = /(?<=\}) \p{L}+(?= için$)|(?<= bir) \p{L}+(?=[dt][ae]$)/u.exec(adverbial)?.[0];
  return (
    lowerCaseSentence.includes(` ${adverbial.split(' ').at(-1)} `) ||
    (CONVERB_PATTERN.test(adverbial) && CONVERB_PATTERN.test(sentence)) ||
    (countedNoun !== undefined &&
      (lowerCaseSentence.includes(countedNoun) || /l[ae]r([ıi]n)?[ae] (\S+ ){0,2}(eğitim|bilgi|hizmet)/.test(sentence)))
  );
}

export function insertAdverbial(sentence: string, adverbial: string): string | null {
  if (!isFirstPersonVerb(sentence.split(' ').at(-1)) || isRedundant(sentence, adverbial)) return null;
  return (
    (SCOPE_PATTERN.test(adverbial) ? null : insertBeforeVerb(sentence, adverbial)) ?? prependPhrase(sentence, adverbial)
  );
}

export function insertPercentChange(sentence: string): string | null {
  const words = sentence.replace(/ (?:önemli|ciddi|büyük) (?:ölçüde|oranda)(?= \S+$)/, '').split(' ');
  return words.length > 1 && CHANGE_VERBS.includes(words.at(-1) ?? '')
    ? words.toSpliced(-1, 0, '%{value}').join(' ')
    : null;
}

/** Adds `clause`, which ends in a verb stem, in the tense of `sentence`: `Ekstreleri işledim; günde {value} kayıt girdim`. */
export function appendClause(sentence: string, clause: string): string | null {
  const verb = sentence.split(' ').at(-1) ?? '';
  if (!isFirstPersonVerb(verb) || sentence.includes(';')) return null;
  const conjugatedClause = conjugateFirstPerson(clause, verb.endsWith('yorum') ? 'present' : 'past');
  return `${sentence}; ${conjugatedClause}`;
}
