import { isIndirectAction, isResultVerb } from '../actions/action.ts';
import { getAgent } from '../alignment/agents.ts';
import type { Alignment } from '../alignment/alignSentence.ts';
import type { Word } from '../alignment/words.ts';
import { WORD_LISTS } from '../wordLists.ts';
import { hasStemIn, isChangeTerm } from '../terms.ts';

const { inspectionVerbs, usageVerbs } = WORD_LISTS;
const CLAUSE_START_PATTERN = /[,;]|\b(and|so|that|which|whose|where|why|how)\b/;

/** Returns true after `a branch whose` and `analysed a campaign that`, and false after `built a tool that`. */
function describesOtherSubject(word: Word): boolean {
  const { separator, previous, sentence, start } = word;
  if (!previous) return false;
  if (!CLAUSE_START_PATTERN.test(separator)) return describesOtherSubject(previous);
  if (/^(whose|where)$/.test(separator)) return true;
  const action = sentence.actions.findLast(({ verb }) => verb?.isVerb && verb.start < start);
  return (
    /^(that|which|why|how)\b/.test(separator) &&
    action?.verb !== undefined &&
    (isIndirectAction(action) || hasStemIn(inspectionVerbs, action.verb))
  );
}

/** Returns true when the user's only part in a Turkish sentence is to have been there: `çalıştığım dönemde`. */
function statesOnlyPresence(words: Word[]): boolean {
  const ownVerbs = words.filter(({ inflection }) => inflection === 'firstPerson' || inflection === 'converb');
  return ownVerbs.length > 0 && ownVerbs.every((verb) => verb.key.endsWith('gim') && hasStemIn(usageVerbs, verb));
}

/** Finds a result of another subject that became the user's: `grew deposits` from `a branch whose deposits grew`. */
export function findMisattributedResults({ words, sourceWords, counterparts }: Alignment): Word[] {
  return words.filter((word) => {
    if (!word.term || getAgent(word) !== 'user') return false;
    const isResult = isResultVerb(word.term) || isChangeTerm(word.term);
    // A verb of change can rest on figures alone: `went from 8% to 3%`.
    const source = counterparts.get(word) ?? sourceWords.findLast(({ figure }) => figure && isResult);
    if (!source) return false;
    return word.sentence.language === 'tr'
      ? isResult && statesOnlyPresence(sourceWords)
      : describesOtherSubject(source) && (isResult || source.term?.isNeutral);
  });
}
