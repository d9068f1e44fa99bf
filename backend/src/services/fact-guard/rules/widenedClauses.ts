import { subtractAmounts } from '../amounts.ts';
import { isTurkishPartitive } from '../countedTerms.ts';
import type { Evidence } from '../evidence.ts';
import type { Figure } from '../figures.ts';
import { matchesEveryMention, type Mention } from '../mentions.ts';
import { selectTopicTerms, type Clause, type Sentence } from '../sentences.ts';
import { getConnector, getContextWindow } from '../spans.ts';
import { isDroppedFigure } from './figureMentions.ts';

const CONTEXT_LENGTH = 40;
const SHARE_PATTERN = /# (out )?of |\bof (which|whom) (\w+ )?#|\d uzerinden (\w+ )?#|#\/\d/;
const RANK_PATTERN = /#[ -](\w+est|most)\b|\ben (\w+ ){1,2}#|# (author|yazar)/;

/** Returns true for a share or a rank: `3 of 20`, `ürünün %60'ı`, `a 7 km section of the 330 km road`, `second-highest`. */
function isShareOrRank(figure: Figure, { text, figures }: Sentence): boolean {
  const contextWindow = getContextWindow(text, figure, CONTEXT_LENGTH);
  if (figure.unit === 'ordinal') return RANK_PATTERN.test(contextWindow);
  if (isTurkishPartitive(figure, contextWindow) || / of$/i.test(figure.text)) return true;
  if (/^(count|percent|point)$/.test(figure.unit) && SHARE_PATTERN.test(contextWindow)) return true;
  return figures.some((whole) => {
    const pattern = whole.start > figure.start ? /^ (\w+ )?of (\w+ )?$/ : /^ (\S+ ){0,2}\S+[iu]n $/;
    return subtractAmounts(figure, whole) < 0 && pattern.test(getConnector(text, figure, whole));
  });
}

/** Returns the clauses of `sentence` that restate a clause of the evidence without the share or the rank that limits it. */
export function listWidenedClauses(sentence: Sentence, evidence: Evidence): Clause[] {
  const isWidened = ({ clause, sentence: source }: Mention): boolean =>
    clause.figures.some((figure) => isDroppedFigure(figure, sentence) && isShareOrRank(figure, source));
  return sentence.clauses.filter((clause) =>
    selectTopicTerms(clause).some((term) => matchesEveryMention(term, evidence, isWidened)),
  );
}
