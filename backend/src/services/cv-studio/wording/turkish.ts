import { capitalizeFirstLetter, toLowerCase } from '@kerteriz/shared/text';
import { conjugateFirstPerson, inflectPossessive, type Tense } from '@kerteriz/shared/turkish';
import { TURKISH } from './lexicon.ts';
import { conjugateClauses } from './turkishClauses.ts';
import {
  isAdverbial,
  isBeforeConjunction,
  isGenitive,
  isManagedObject,
  isProcessObject,
  normalizeWord,
  parseAblative,
} from './turkishObjects.ts';
import { findPassiveVerb, rewritePassive } from './turkishPassive.ts';
import { convertTitleCase, isFirstPersonVerb } from './turkishVocabulary.ts';

/** Returns the rewritten sentence, or null when the rule does not apply or cannot guarantee its grammar. */
type Rule = (sentence: string, tense: Tense) => string | null;

const RESPONSIBILITY_PATTERN = / (sorumlu(?:ydum|yum| oldum| olmak| olarak (?:çalıştım|görev yaptım))?)$/;
const VERBAL_NOUN_PATTERN = / ([a-zçğıöşüâîû]{2,30}(?: edilmesi|[ln]m[ae]s[ıi]))$/;
/** A label, a verbal noun or a finite verb before the last duty, which a verb at the end cannot govern. */
const MIXED_LIST_PATTERN =
  /[;:]|([ln]m[ae]s[ıi]|m[ae]k|yorum|(?<!üre|yöne|eği|dene|tanı|dağı|yar)[dt][ıiuü]m|[ln]d[ıiuü])(,| ve )/i;
const MIN_DUTY_LIST_LENGTH = 3;
const INFINITIVE_PATTERN = /(?<= )(?!yemek|ekmek)(\p{Ll}{2,30}?)m[ae]k(t[ae]y[ıi]m)?(?=$|,| ve )/gu;
const LIGHT_VERB_PATTERN = /n[ıiuü] (?:(yaptım|gerçekleştirdim|sağladım)|yapıyorum|gerçekleştiriyorum|sağlıyorum)$/;

/** Returns a rule that gives the first rewrite of `rules`. */
function combineRules(rules: Rule[]): Rule {
  return (sentence, tense) => rules.reduce<string | null>((rewrite, rule) => rewrite ?? rule(sentence, tense), null);
}

/** Returns what `sentence` says the user was responsible for, in the given case. */
function readResponsibility(sentence: string, form: 'nominative' | 'accusative'): string | null {
  const match = RESPONSIBILITY_PATTERN.exec(sentence);
  if (!match) return null;
  const words = sentence.slice(0, match.index).split(' ');
  if (!parseAblative(words.at(-1) ?? '')) return null;
  const convertedWords = words.map((word, index) => {
    const isObject = index === words.length - 1 || isBeforeConjunction(words, index);
    return isObject ? word.replace(/^[^,]+/, (bareWord) => parseAblative(bareWord)?.[form] ?? bareWord) : word;
  });
  return convertedWords.join(' ');
}

function isTaskNoun(word = ''): boolean {
  return TURKISH.taskNouns.includes(word) || TURKISH.actionNouns.has(word);
}

/** `Stok takibi` becomes `Stok takibi yaptım`. */
const completeTaskNoun: Rule = (sentence, tense) => {
  const words = sentence.split(' ');
  if (!isTaskNoun(words.at(-1)) || MIXED_LIST_PATTERN.test(sentence)) return null;
  const verb = conjugateFirstPerson('yap', tense);
  if (!words.some(isGenitive)) return `${sentence} ${verb}`;
  const hasOtherTask = words.some((word, index) => isGenitive(word) && isBeforeConjunction(words, index + 1));
  const possessor = words.slice(0, -1).findLast((word) => !TURKISH.adverbs.includes(word));
  return isGenitive(possessor) && !hasOtherTask ? `${inflectPossessive(sentence, 'accusative')} ${verb}` : null;
};

/** `Hattın kurulması ve işlerin bakımı` is a clause followed by a task noun. */
const rewriteClauseAndTask: Rule = (sentence, tense) => {
  const [clause = '', task, ...otherParts] = sentence.split(/(?<=m[ae]s[ıi]) ve /);
  if (!task || otherParts.length > 0) return null;
  const parts = [conjugateClauses(clause, tense), task.includes(' ') ? completeTaskNoun(task, tense) : null];
  return parts.includes(null) ? null : parts.join(' ve ');
};

/** `OEE takibi ve analizlerin yapılması` has two objects of one verb. */
const rewriteTaskAndClause: Rule = (sentence, tense) => {
  const [task = '', clause = '', ...otherParts] = sentence.split(' ve ');
  const canShareVerb = clause.endsWith(' yapılması') && otherParts.length === 0 && !task.includes(',');
  const rewrite = canShareVerb && isTaskNoun(task.split(' ').at(-1)) ? conjugateClauses(clause, tense) : null;
  const isDefinite = clause.split(' ').some(isGenitive);
  return rewrite && `${isDefinite ? inflectPossessive(task, 'accusative') : task} ve ${rewrite}`;
};

/** Puts the last word, and each task that is listed before it, in the accusative. */
function convertTasksToObjects(words: string[]): string {
  const isListedTask = (word: string, index: number): boolean =>
    isBeforeConjunction(words, index) && index > 0 && (isTaskNoun(word) || /l[ae]r[ıi]$/.test(word));
  return words
    .map((word, index) =>
      index === words.length - 1 || isListedTask(normalizeWord(word), index)
        ? word.replace(/^[^,]+/, (task) => inflectPossessive(task, 'accusative'))
        : word,
    )
    .join(' ');
}

/** Completes a fragment that ends in a process (`çalışmaları`), an activity (`sipariş açma`) or an outcome. */
const completeFragment: Rule = (sentence, tense) => {
  const words = sentence.split(' ');
  const lastWord = words.at(-1) ?? '';
  if (words.length < 2 || MIXED_LIST_PATTERN.test(sentence)) return null;
  const verb = conjugateFirstPerson('yürüt', tense);
  if (/(?<!program)l[ae]r[ıi]$/.test(lastWord) && isProcessObject(lastWord))
    return `${convertTasksToObjects(words)} ${verb}`;
  if (words.some(isGenitive)) return null;
  if (lastWord === 'kazanımı' && !/,| ve /.test(sentence))
    return words.with(-1, conjugateFirstPerson('kazan', tense)).join(' ');
  if (TURKISH.outcomeNouns.includes(lastWord)) return `${sentence} ${conjugateFirstPerson('sağla', tense)}`;
  const isActivity = /m[ae]$/.test(lastWord) && TURKISH.verbs.includes(lastWord.slice(0, -2));
  return isActivity && !TURKISH.nouns.includes(lastWord) ? `${sentence} işlerini ${verb}` : null;
};

const rewriteNounPhrase = combineRules([
  (sentence, tense) => conjugateClauses(sentence.replace(/ sevk ve idaresi$/, ' yönetimi'), tense),
  rewriteClauseAndTask,
  rewriteTaskAndClause,
  completeTaskNoun,
  completeFragment,
]);

/** Gives each duty of a comma-separated list its own sentence. Every duty must have its own object. */
const splitDutyList: Rule = (sentence, tense) => {
  const duties = sentence.split(', ');
  const hasOwnObject = (duty: string): boolean =>
    !duty
      .replace(/ ?(\S+ edilmesi|\S+)$/, '')
      .split(' ')
      .every((word) => !word || isAdverbial(word));
  if (duties.length < MIN_DUTY_LIST_LENGTH || !/m[ae]s[ıi], /.test(sentence) || !duties.every(hasOwnObject))
    return null;
  const rewrites = duties.map((duty) =>
    /^\S+ ve /.test(duty) && isTaskNoun(duty.split(' ')[0]) ? null : rewriteNounPhrase(duty, tense),
  );
  return rewrites.every((rewrite) => rewrite !== null)
    ? rewrites.map((rewrite) => capitalizeFirstLetter(rewrite, 'tr')).join('. ')
    : null;
};

const rewriteResponsibility: Rule = (sentence, defaultTense) => {
  const object = readResponsibility(sentence, 'accusative');
  if (!object) return null;
  const tense = sentence.endsWith('sorumluyum') ? 'present' : defaultTense;
  const head = object.split(' ').at(-1);
  if (isManagedObject(head)) return `${object} ${conjugateFirstPerson('yönet', tense)}`;
  if (isProcessObject(head)) return `${object} ${conjugateFirstPerson('yürüt', tense)}`;
  const duty = readResponsibility(sentence, 'nominative');
  return duty && rewriteNounPhrase(duty, tense);
};

/** `Süreçlerin takibini yaptım` becomes `Süreçleri takip ettim`. */
const removeLightVerb: Rule = (sentence) => {
  const match = LIGHT_VERB_PATTERN.exec(sentence);
  if (!match) return null;
  const phrase = sentence.slice(0, match.index);
  // "Hazırlanmasını sağladım" says that someone else did the work, so only an action noun qualifies.
  if (/[ln]m[ae]s[ıi]/.test(phrase)) return null;
  return conjugateClauses(phrase, match[1] ? 'past' : 'present');
};

function hasNounClause(sentence: string): boolean {
  const words = sentence.split(' ');
  const conjuncts = words.filter((_, index) => isBeforeConjunction(words, index)).map((word) => normalizeWord(word));
  return conjuncts.some((word) => /m[ae]s[ıi]$/.test(word) || isTaskNoun(word));
}

/** `Raporları hazırlamak` and `hazırlamaktayım` become `hazırladım` and `hazırlıyorum`. */
const conjugateInfinitives: Rule = (sentence, tense) => {
  const hasPurposeList = /m[ae]k(,| ve) /.test(sentence) && /m[ae]k (için|üzere|amacıyla)/.test(sentence);
  if (!/m[ae]k(t[ae]y[ıi]m)?$/.test(sentence) || hasPurposeList || hasNounClause(sentence)) return null;
  const rewrite = sentence.replace(INFINITIVE_PATTERN, (_, stem: string, continuousSuffix?: string) =>
    conjugateFirstPerson(stem, continuousSuffix ? 'present' : tense),
  );
  return rewrite === sentence ? null : rewrite;
};

/** `Projeye katkı` becomes `Projeye katkı sağladım`, which claims no more than the fragment. */
const completeContribution: Rule = (sentence, tense) =>
  /[nyr][ae] (katkı|destek)$/.test(sentence) ? `${sentence} ${conjugateFirstPerson('sağla', tense)}` : null;

/** `Denetimlere katılım` becomes `Denetimlere katıldım`, and `Sayıma destek olunması` becomes `Sayıma destek oldum`. */
const conjugateParticipation: Rule = (sentence, tense) => {
  const match = /(?<=[ae] )(?:(katıl)ım|((?:destek|yardımcı) ol)unması)$/.exec(sentence);
  if (!match || MIXED_LIST_PATTERN.test(sentence) || hasNounClause(sentence)) return null;
  return sentence.slice(0, match.index) + conjugateFirstPerson(match[1] ?? match[2] ?? '', tense);
};

const rewriteImpersonalDuty = combineRules([
  rewriteResponsibility,
  rewriteNounPhrase,
  splitDutyList,
  conjugateInfinitives,
  rewritePassive,
  completeContribution,
  conjugateParticipation,
]);

const rewriteDuty: Rule = (sentence, tense) =>
  isFirstPersonVerb(sentence)
    ? rewriteResponsibility(sentence, tense)
    : rewriteImpersonalDuty(convertTitleCase(sentence), tense);

export const turkishGrammar = {
  rewriteDuty,
  findDutyPhrase(sentence: string): string | undefined {
    if (isFirstPersonVerb(sentence) && !/sorumlu/i.test(sentence)) return undefined;
    const lowerCaseSentence = toLowerCase(sentence, 'tr');
    const match = RESPONSIBILITY_PATTERN.exec(lowerCaseSentence) ?? VERBAL_NOUN_PATTERN.exec(lowerCaseSentence);
    return match?.[1] ?? findPassiveVerb(lowerCaseSentence);
  },
  shortenSentence: (sentence: string): string => removeLightVerb(sentence, 'past') ?? sentence,
  readResponsibility: (sentence: string): string | null => readResponsibility(sentence, 'accusative'),
};
