import memoize from 'lodash/memoize.js';
import { ENGLISH } from './lexicon.ts';

const PAST_VERB = `(?:[a-z]{2,20}ed|${[...ENGLISH.irregularVerbs.values()].join('|')})`;
/** Holds the base form of each listed verb among non-words: `manage`, `plan` and `verify` beside `manag` and `plann`. */
const BASE_VERB = `(?:${ENGLISH.verbs.flatMap((verb) => [verb.slice(0, -1), verb.replace(/ied$/, 'y').replace(/ed$/, ''), verb.replace(/([lmnt])\1ed$/, '$1')]).join('|')})`;
const OPENING_VERB = `(?:${PAST_VERB}|(?:${BASE_VERB}|act|build|lead|oversee|run|write)(?! of ))`;
const PREPOSITION = '(?:for|in|on|at|to|of|with|from|across|by|using|through|via|under|as|into)';
const FUNCTION_WORD = `(?:${PREPOSITION}|${PAST_VERB}|an?|the|all|their|our|that|multiple|several|many|daily|weekly|monthly|quarterly|annual)`;
const OPENING_VERB_PATTERN = new RegExp(`^(?:\\w+ly )?${OPENING_VERB},? `, 'i');
const PARTICIPLE_CLAUSE_PATTERN = new RegExp(`, (?:${ENGLISH.participles.join('|')}) `);
const INCOMPLETE_ENDING_PATTERN = new RegExp(`(?: (?:${PREPOSITION}|and|or)|[ ,])$`);
/** A clause of purpose or means, after at least a verb and its object. */
const PURPOSE_OR_MEANS_PATTERN = new RegExp(
  `(?<=\\S \\S+ \\S*\\w)(?<! ${PREPOSITION}| and) (?:using|to ${BASE_VERB}) `,
);
const TRAINEES_PATTERN = new RegExp(
  `^(trained|mentored|coached|onboarded) ((?:(?!${FUNCTION_WORD} |and )[a-z-]+ ){0,2})([a-z]+[erntd])s(?=$| ${PREPOSITION} )`,
  'i',
);
const CHANGE_PATTERN = new RegExp(
  `^(?:${ENGLISH.changeVerbs.join('|')})(?: (?!and |to |from |while )[\\w'’-]+){1,6}?(?=$|,| (?:by|through|using|with|via|while) )`,
  'i',
);

/** `Led the sales team` becomes `Led the sales team of {value}`. */
function appendSize(sentence: string, phrase: string): string | null {
  const noun = /^\{value\} (budget)$|^(team) of \{value\}$/.exec(phrase)?.slice(1).find(Boolean);
  if (noun === 'team' && / team of [a-z]+s\b/.test(sentence)) return sentence.replace(' team of ', '$&{value} ');
  return noun && sentence.endsWith(` ${noun}`) ? `${sentence} of {value}` : null;
}

const MODIFIERS = `(?:(?!${FUNCTION_WORD} )[\\w-]+ ){0,3}(?<!and )`;
const PHRASE_END = `(?=$| ${PREPOSITION} |(?:,| and) ${PAST_VERB} )`;

/** Matches `plural` as the object of the first or second verb. The nouns come from content files, so the cache is bounded. */
const getObjectPattern = memoize(
  (plural: string) =>
    new RegExp(
      `((?:^${OPENING_VERB}(?: and ${OPENING_VERB})?|(?<=^${PAST_VERB} \\S+) and ${PAST_VERB})(?: with)?) (?:the |all )?(${MODIFIERS})${plural}${PHRASE_END}`,
      'i',
    ),
);

/** Matches `plural` as the people that the work was done with or for. */
const getRecipientPattern = memoize(
  (plural: string) =>
    new RegExp(
      `( (?:with|for|to(?! ${BASE_VERB} ))) ((?:(?:${ENGLISH.recipientAdjectives.join('|')}) )?)${plural}${PHRASE_END}`,
    ),
);

/** `Processed supplier invoices` becomes `Processed {value} supplier {invoice/invoices} a month`. */
function insertQuantity(sentence: string, phrase: string, synonyms: string[]): string | null {
  const [, singular, plural, rate] = /^\{value\} \{(\w+)\/(\w+)\}((?: a \w+)?)$/.exec(phrase) ?? [];
  if (!plural) return appendSize(sentence, phrase);
  if (plural === 'people' && TRAINEES_PATTERN.test(sentence))
    return sentence.replace(TRAINEES_PATTERN, '$1 {value} $2{$3/$3s}');

  const nouns = [{ singular, plural }, ...synonyms.map((synonym) => ({ singular: synonym, plural: `${synonym}s` }))];
  const noun = nouns.find((candidate) => sentence.includes(candidate.plural));
  if (!noun) return null;
  const patterns = [getObjectPattern(noun.plural), ...(rate ? [] : [getRecipientPattern(noun.plural)])];
  const pattern = patterns.find((candidate) => candidate.test(sentence));
  return pattern ? sentence.replace(pattern, `$1 {value} $2{${noun.singular}/${noun.plural}}${rate}`) : null;
}

function isCompleteStatement(sentence: string): boolean {
  return OPENING_VERB_PATTERN.test(sentence) && !/[;:]| - /.test(sentence) && !INCOMPLETE_ENDING_PATTERN.test(sentence);
}

/** Splits `Wrote tests using Jest, ensuring quality` after `tests`. */
function splitMainClause(sentence: string): [mainClause: string, rest: string] {
  const indexes = [PARTICIPLE_CLAUSE_PATTERN, PURPOSE_OR_MEANS_PATTERN].map((pattern) => sentence.search(pattern));
  const index = Math.min(sentence.length, ...indexes.filter((matchIndex) => matchIndex > 0));
  return [sentence.slice(0, index), sentence.slice(index)];
}

/** `Built APIs, cutting costs` becomes `Built APIs, serving {value} requests a day and cutting costs`. */
function appendClause(sentence: string, clause: string): string | null {
  const verbStem = clause.slice(0, clause.indexOf('ing '));
  if (!isCompleteStatement(sentence) || sentence.toLowerCase().startsWith(verbStem)) return null;
  const match = PARTICIPLE_CLAUSE_PATTERN.exec(sentence);
  if (!match) return /, \w+ing /.test(sentence) ? null : `${sentence}, ${clause}`;
  const rest = sentence.slice(match.index + 2);
  if (/^(including|using) /.test(rest)) return null;
  return `${sentence.slice(0, match.index)}, ${clause}${/ and \w+ing /.test(rest) ? ',' : ' and'} ${rest}`;
}

/** An adverbial at the end is unambiguous only when the sentence is one clause that lacks its preposition and its noun. */
function insertAdverbial(sentence: string, adverbial: string): string | null {
  const isSingleClause = isCompleteStatement(sentence) && !/\(|, \w+ing | (to|that|which|while) /.test(sentence);
  const countedNoun = /\/(\w+)\}/.exec(adverbial)?.[1];
  const isRedundant = sentence.split(/,? /).some((word) => word === countedNoun || adverbial.startsWith(`${word} `));
  return isSingleClause && !isRedundant ? `${sentence} ${adverbial}` : null;
}

function insertPercentChange(sentence: string): string | null {
  return CHANGE_PATTERN.test(sentence) ? sentence.replace(CHANGE_PATTERN, '$& by {value}%') : null;
}

export const englishInserter = { splitMainClause, insertQuantity, insertAdverbial, appendClause, insertPercentChange };
