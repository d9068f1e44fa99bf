import { toLowerCase } from '@kerteriz/shared/text';
import { conjugateFirstPerson, inflectPossessive, type Tense } from '@kerteriz/shared/turkish';
import { TURKISH } from './lexicon.ts';
import { conjugateClauses, VERBS_BY_PASSIVE_STEM } from './turkishClauses.ts';
import { isBeforeConjunction, isGenitive, isProcessObject, normalizeWord, parseAblative } from './turkishObjects.ts';

/** Returns the rewritten sentence, or null when the rule does not apply or cannot guarantee its grammar. */
type Rule = (sentence: string, tense: Tense) => string | null;

const RESPONSIBILITY_PATTERN = / (sorumlu(?:ydum|yum| oldum| olmak| olarak (?:çalıştım|görev yaptım))?)$/;
const VERBAL_NOUN_PATTERN = / (\p{L}{2,30}[ln]m[ae]s[ıi])$/u;
const INFINITIVE_PATTERN = /(?<= )(?!yemek|ekmek)(\p{Ll}{2,30}?)m[ae]k(t[ae]y[ıi]m)?(?=$|,| ve )/gu;
const LIGHT_VERB_PATTERN = /n[ıiuü] (?:(yaptım|gerçekleştirdim|sağladım)|yapıyorum|gerçekleştiriyorum|sağlıyorum)$/;

/** Returns what `sentence` says the user was responsible for, in the given case. */
function readResponsibility(sentence: string, form: 'nominative' | 'accusative'): string | null {
  if (!RESPONSIBILITY_PATTERN.test(sentence)) return null;
  const words = sentence.replace(RESPONSIBILITY_PATTERN, '').split(' ');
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
  if (!isTaskNoun(words.at(-1)) || /[;:]|[ln]m[ae]s[ıi](,| ve )/.test(sentence)) return null;
  const verb = conjugateFirstPerson('yap', tense);
  if (!words.some(isGenitive)) return `${sentence} ${verb}`;
  const hasOtherTask = words.some((word, index) => isGenitive(word) && isBeforeConjunction(words, index + 1));
  return isGenitive(words.at(-2)) && !hasOtherTask ? `${inflectPossessive(sentence, 'accusative')} ${verb}` : null;
};

/** `Hattın kurulması ve işlerin bakımı` is a clause followed by a task noun. */
const rewriteClauseAndTask: Rule = (sentence, tense) => {
  const [clause = '', task, ...otherParts] = sentence.split(/(?<=m[ae]s[ıi]) ve /);
  if (!task || otherParts.length > 0) return null;
  const parts = [conjugateClauses(clause, tense), task.includes(' ') ? completeTaskNoun(task, tense) : null];
  return parts.includes(null) ? null : parts.join(' ve ');
};

const rewriteNounPhrase: Rule = (sentence, tense) =>
  conjugateClauses(sentence, tense) ?? rewriteClauseAndTask(sentence, tense) ?? completeTaskNoun(sentence, tense);

const rewriteResponsibility: Rule = (sentence, defaultTense) => {
  const duty = readResponsibility(sentence, 'nominative');
  const object = readResponsibility(sentence, 'accusative');
  if (!duty || !object) return null;
  const tense = sentence.endsWith('sorumluyum') ? 'present' : defaultTense;
  if (isProcessObject(object.split(' ').at(-1))) return `${object} ${conjugateFirstPerson('yürüt', tense)}`;
  return rewriteNounPhrase(duty, tense);
};

/** `Süreçlerin takibini yaptım` becomes `Süreçleri takip ettim`. */
const removeLightVerb: Rule = (sentence) => {
  const match = LIGHT_VERB_PATTERN.exec(sentence);
  const phrase = sentence.slice(0, match?.index);
  // "Hazırlanmasını sağladım" says that someone else did the work, so only an action noun qualifies.
  if (!match || /[ln]m[ae]s[ıi]/.test(phrase)) return null;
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

/** `Aylık raporlar hazırlandı` becomes `Aylık raporlar hazırladım`. */
const rewritePassive: Rule = (sentence) => {
  const match = /(l[ae]r)([ıi])? ((?:\p{L}{2,20} )?\p{L}{2,30})d[ıiuü]$/u.exec(sentence);
  const verb = VERBS_BY_PASSIVE_STEM.get(normalizeWord(match?.[3]));
  if (!match || !verb || /[,;]| ve |tarafından/.test(sentence)) return null;
  const subject = sentence.slice(0, match.index) + match[1];
  const object = match[2] ? inflectPossessive(subject + match[2], 'accusative') : subject;
  return `${object} ${conjugateFirstPerson(verb, 'past')}`.replaceAll('kullanılarak', 'kullanarak');
};

/** `Projeye katkı` becomes `Projeye katkı sağladım`, which claims no more than the fragment. */
const completeContribution: Rule = (sentence, tense) =>
  /[nyr][ae] (katkı|destek)$/.test(sentence) ? `${sentence} ${conjugateFirstPerson('sağla', tense)}` : null;

const DUTY_RULES = [
  rewriteResponsibility,
  rewriteNounPhrase,
  conjugateInfinitives,
  rewritePassive,
  completeContribution,
];

export const turkishGrammar = {
  rewriteDuty: (sentence: string, tense: Tense): string | null =>
    DUTY_RULES.reduce<string | null>((rewrite, rule) => rewrite ?? rule(sentence, tense), null),
  findDutyPhrase(sentence: string): string | undefined {
    const lowerCaseSentence = toLowerCase(sentence, 'tr');
    return (RESPONSIBILITY_PATTERN.exec(lowerCaseSentence) ?? VERBAL_NOUN_PATTERN.exec(lowerCaseSentence))?.[1];
  },
  shortenSentence: (sentence: string): string => removeLightVerb(sentence, 'past') ?? sentence,
  readResponsibility: (sentence: string): string | null => readResponsibility(sentence, 'accusative'),
};
