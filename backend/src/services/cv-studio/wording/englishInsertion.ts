import { ENGLISH } from './lexicon.ts';

const PAST_VERB = `(?:[a-z]{2,20}ed|${[...ENGLISH.irregularVerbs.values()].join('|')})`;
const PREPOSITION = '(?:for|in|on|at|to|of|with|from|across|by|using|through|via|under|as|into)';
const FUNCTION_WORD = `(?:${PREPOSITION}|${PAST_VERB}|an?|the|all|their|our|that|multiple|several|many|daily|weekly|monthly|quarterly|annual)`;
const OPENING_VERB_PATTERN = new RegExp(`^${PAST_VERB} `, 'i');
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

/** `Processed supplier invoices` becomes `Processed {value} supplier {invoice/invoices} a month`. */
function insertQuantity(sentence: string, phrase: string): string | null {
  const [, countedNoun, plural] = /^\{value\} (\{\w+\/(\w+)\}(?: a \w+)?)$/.exec(phrase) ?? [];
  if (!plural) return appendSize(sentence, phrase);
  if (plural === 'people' && TRAINEES_PATTERN.test(sentence))
    return sentence.replace(TRAINEES_PATTERN, '$1 {value} $2{$3/$3s}');
  const verb = `${PAST_VERB}(?: and ${PAST_VERB})?(?: with)?`;
  const modifiers = `(?:(?!${FUNCTION_WORD} )[\\w-]+ ){0,3}(?<!and )`;
  const objectPattern = new RegExp(
    `^(${verb}) (?:the |all )?(${modifiers})${plural}(?=$| ${PREPOSITION} |(?:,| and) ${PAST_VERB} )`,
    'i',
  );
  return objectPattern.test(sentence) ? sentence.replace(objectPattern, `$1 {value} $2${countedNoun}`) : null;
}

/** An adverbial at the end is unambiguous only when the sentence is one clause that lacks its preposition and its noun. */
function insertAdverbial(sentence: string, adverbial: string): string | null {
  const isSingleClause =
    OPENING_VERB_PATTERN.test(sentence) && !/[;:(]|, \w+ing | (to|that|which|while) /.test(sentence);
  const countedNoun = /\/(\w+)\}/.exec(adverbial)?.[1];
  const isRedundant = sentence.split(/,? /).some((word) => word === countedNoun || adverbial.startsWith(`${word} `));
  return isSingleClause && !isRedundant ? `${sentence} ${adverbial}` : null;
}

function insertPercentChange(sentence: string): string | null {
  return CHANGE_PATTERN.test(sentence) ? sentence.replace(CHANGE_PATTERN, '$& by {value}%') : null;
}

export const englishInserter = { insertQuantity, insertAdverbial, insertPercentChange };
