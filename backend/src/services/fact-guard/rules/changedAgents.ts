import { isOutcome, isResultVerb } from '../actions/action.ts';
import { getAgent } from '../alignment/agents.ts';
import type { Alignment, WordPair } from '../alignment/alignSentence.ts';
import type { Word } from '../alignment/words.ts';
import { hasGroup } from '../terms.ts';

/** `çalıştırdım` is to make others work, and `sınava hazırlıyorum` to prepare others. */
const CAUSATIVE_PATTERNS = [
  { base: /^calis(?!tir)/, causative: /^calistir/ },
  { base: /^yap(?!tir)/, causative: /^yaptir/ },
  { base: /^hazirlaniyorum/, causative: /^hazirliyor/ },
];

function listAddedCausatives({ sourceWords, words }: Alignment): Word[] {
  const isInSource = (pattern: RegExp): boolean => sourceWords.some(({ key }) => pattern.test(key));
  return CAUSATIVE_PATTERNS.filter(({ base, causative }) => isInSource(base) && !isInSource(causative)).flatMap(
    ({ causative }) => words.filter(({ key }) => causative.test(key)),
  );
}

/** Returns true for `assisted by the manager` and `müdürün desteğiyle`. */
function namesReceivedHelp(word: Word): boolean {
  const { sentence, inflection, previous, next } = word;
  if (sentence.language === 'tr') return inflection === 'instrumental' && previous?.inflection === 'genitive';
  return (
    /^(by|from|of)$/.test(next?.separator ?? '') && (getAgent(word) === 'other' || word.separator.endsWith('with'))
  );
}

function reversesHelp({ source, word }: WordPair): boolean {
  return (
    word.term !== undefined &&
    hasGroup(word.term, 'support') &&
    namesReceivedHelp(word) &&
    !namesReceivedHelp(source) &&
    !/^al(?!t)/.test(source.next?.key ?? '') &&
    source.inflection !== 'adjective'
  );
}

function changesAgent({ source, word }: WordPair): boolean {
  // `sales grew` may become `grew sales`.
  if (!source.term || !word.term || isOutcome(source.term) || isResultVerb(word.term)) return false;
  const [sourceAgent, agent] = [getAgent(source), getAgent(word)];
  if (agent !== 'user') return agent === 'other' && sourceAgent === 'user';
  if (sourceAgent !== 'nobody') return sourceAgent === 'other';
  // A neutral verb is the same work only before the same noun: `yaptığım araştırma` from `yapılan araştırma`.
  const hasSameNoun = source.next?.key === word.next?.key;
  return source.term.isNeutral || word.term.isNeutral ? hasSameNoun : !hasSameNoun || source.key !== word.key;
}

/** Finds work that passed between the user and someone else: `reviewed returns` from `returns reviewed by the CFO`. */
export function findChangedAgents(alignment: Alignment): Word[] {
  return alignment.pairs
    .filter((pair) => changesAgent(pair) || reversesHelp(pair))
    .map(({ word }) => word)
    .concat(listAddedCausatives(alignment));
}
