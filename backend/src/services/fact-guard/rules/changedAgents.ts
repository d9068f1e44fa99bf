import { isResultVerb } from '../actions/action.ts';
import { getAgent } from '../alignment/agents.ts';
import type { Alignment, WordPair } from '../alignment/alignWords.ts';
import type { Word } from '../alignment/words.ts';

/** `çalıştırdım` is to make others work. */
function addsCausative({ source, word }: WordPair): boolean {
  return word.key.startsWith('calistir') && /^calis(?!tir)/.test(source.key);
}

function changesAgent({ source, word }: WordPair): boolean {
  // `sales grew` may become `grew sales`.
  if (!source.term || !word.term || isResultVerb(source.term) || isResultVerb(word.term)) return false;
  const [sourceAgent, agent] = [getAgent(source), getAgent(word)];
  if (agent !== 'user') return agent === 'other' && sourceAgent === 'user';
  if (sourceAgent !== 'nobody') return sourceAgent === 'other';
  // A neutral verb is the same work only before the same noun: `yaptığım araştırma` from `yapılan araştırma`.
  const hasSameNoun = source.next?.key === word.next?.key;
  return source.term.isNeutral || word.term.isNeutral ? hasSameNoun : !hasSameNoun || source.key !== word.key;
}

/** Finds work that passed between the user and someone else: `reviewed returns` from `returns reviewed by the CFO`. */
export function findChangedAgents({ pairs }: Alignment): Word[] {
  return pairs.filter((pair) => changesAgent(pair) || addsCausative(pair)).map(({ word }) => word);
}
