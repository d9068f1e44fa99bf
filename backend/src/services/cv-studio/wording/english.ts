import { ENGLISH } from './lexicon.ts';

const PAST_FORMS_BY_GERUND = new Map([
  ...ENGLISH.verbs.map((verb): [string, string] => [verb.replace(/ied$/, 'yed').replace(/ed$/, 'ing'), verb]),
  ...ENGLISH.irregularVerbs,
]);
const DUTY_PATTERN =
  /^(?:I )?(?:was |am )?(responsible for|in charge of|accountable for|tasked with|(?:duties|responsibilities) included?):? /i;
const ACTION_NOUN_PATTERN = /^(?:the )?([a-z-]+)(?: and ([a-z]+))? of (.+)$/i;
/** A result is neither handled nor managed. */
const RESULT_PATTERN = /%|\b(increase|growth|reduction|improvement|success|safety|quality)\b/i;
/** Authority, and responsibility for people or money, amount to managing. */
const AUTHORITY_PATTERN =
  /in charge of|accountable for|responsible for (?:[\w-]+ ){0,2}(teams?|staff|people|employees|engineers|budget|portfolio)(?:$| of | in | and )/i;
const OBJECT_START_PATTERN = /^(the|an?|all|new|strong|long-term|them|it|to|with|\d.*)$/;

function isGerund(word = ''): boolean {
  return /^[a-z]{3,}ing,?$/i.test(word);
}

/** Turns the opening gerund, and those coordinated with it, into past forms. Returns null when one is uncertain. */
function conjugateGerunds(phrase: string): string | null {
  const words = phrase.split(' ');
  // Without "and", a gerund after a comma is a participle that states a result.
  const isList = words.some((word, index) => word === 'and' && isGerund(words[index + 1]));
  const isParallelList = /^(?:\w+ing [^,]+, )+\w+ing [^,]+,? and \w+ing \w/i.test(phrase);
  const conjugatedWords = words.map((word, index) => {
    const previousWord = words[index - 1];
    const isVerbPosition = !previousWord || previousWord === 'and' || (isList && previousWord.endsWith(','));
    if (!isVerbPosition || !isGerund(word)) return word;

    const gerund = word.toLowerCase().replace(',', '');
    const pastForm = PAST_FORMS_BY_GERUND.get(gerund);
    const hasRecipient = index > 0 && words[index + 2] === 'to';
    const isClearlyVerb =
      OBJECT_START_PATTERN.test(words[index + 1] ?? '') ||
      (index === 2 && previousWord === 'and') ||
      hasRecipient ||
      isParallelList;
    if (!pastForm || (ENGLISH.ambiguousGerunds.includes(gerund) && !isClearlyVerb)) return null;
    return pastForm + (word.endsWith(',') ? ',' : '');
  });
  return isGerund(words[0]) && words[1] !== 'of' && !conjugatedWords.includes(null) ? conjugatedWords.join(' ') : null;
}

/** `Preparation and review of reports` becomes `prepared and reviewed reports`. */
function conjugateActionNouns(phrase: string): string | null {
  const [, firstNoun, secondNoun, object] = ACTION_NOUN_PATTERN.exec(phrase) ?? [];
  if (!object || /(,| and) ([\w-]+ of|\w+ing) /.test(object)) return null;
  const verbs = [firstNoun, secondNoun].flatMap((noun) => (noun ? [ENGLISH.actionNouns.get(noun.toLowerCase())] : []));
  return verbs.includes(undefined) ? null : `${verbs.join(' and ')} ${object}`;
}

/** `Preparation of offers and follow-up of orders` is two duties. */
function conjugateActionPhrases(phrase: string): string | null {
  const duties = phrase.split(/(?<= of .{1,80}) and (?=[\w-]+ of )/).map(conjugateActionNouns);
  return duties.includes(null) ? null : duties.join(' and ');
}

function conjugateCoordination(phrase: string): string | null {
  const partners = /^coordination (with (?:(?! of |ing ).)+)$/i.exec(phrase)?.[1];
  return partners ? `coordinated ${partners}` : null;
}

/** Returns the noun phrase that `sentence` says the user was responsible for. */
function readResponsibility(sentence: string): string | null {
  const object = sentence.replace(DUTY_PATTERN, '');
  return object === sentence || /(^|, |and )\w+ing (?!and)/.test(object) ? null : object;
}

function conjugateResponsibility(sentence: string): string | null {
  const object = readResponsibility(sentence);
  if (!object || RESULT_PATTERN.test(object)) return null;
  if (AUTHORITY_PATTERN.test(sentence)) return `managed ${object}`;
  return /^(?:(?!of |for )\S+ )*(teams?|staff|people|employees|engineers)\b/.test(object) ? null : `handled ${object}`;
}

function rewriteDuty(sentence: string): string | null {
  const phrase = sentence.replace(DUTY_PATTERN, '');
  return (
    conjugateActionPhrases(phrase) ??
    conjugateGerunds(phrase) ??
    conjugateCoordination(phrase) ??
    conjugateResponsibility(sentence)
  );
}

export const englishGrammar = {
  rewriteDuty,
  findDutyPhrase: (sentence: string): string | undefined => DUTY_PATTERN.exec(sentence)?.[1],
  shortenSentence: (sentence: string): string =>
    sentence.includes(' I ') ? sentence : sentence.replace(/^I (?:have )?(?=[a-z]+ed |built )/, ''),
  readResponsibility,
};
