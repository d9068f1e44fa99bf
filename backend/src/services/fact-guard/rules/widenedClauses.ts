import { foldText } from '@kerteriz/shared/text';
import { subtractAmounts } from '../amounts.ts';
import { isTurkishPartitive } from '../countedTerms.ts';
import { findMentions, type Evidence, type EvidenceClause } from '../evidence.ts';
import type { Figure } from '../figures.ts';
import { selectTopicTerms, type Clause, type Sentence } from '../sentences.ts';
import { getConnector, getContextWindow } from '../spans.ts';
import { isDroppedFigure } from './figureMentions.ts';

const CONTEXT_LENGTH = 40;
const SHARE_PATTERN = /# (out )?of |\bof (which|whom) (\w+ )?#|\d uzerinden (\w+ )?#|#\/\d/;
const RANK_PATTERN = /#[ -](\w+est|most)\b|\ben (\w+ ){1,2}#|# (author|yazar)/;
/** A lone `one` or `biri` is not parsed as a figure. */
const ONE_OF_PATTERN =
  /\b(one|first(?! half)) (\w+ )?of (which|whom|([\w'’]+ ){0,2}(\d|two|three|four|five|six|seven|eight|nine|ten))|([dt][ae]n|[,;]) biri(n[ei]|nde|y\w+)?\b/;
const SINGLE_MEMBER_PATTERN =
  /\b(one|1|first|single|among|part|(team|group)(?!['’]s)|co|ortak|bir(i\w*)?|arasi\w+|eki[pb]\w*)\b/;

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

/** Returns the clauses of `evidence` whose limiting part `sentence` lacks. */
function listLimitedClauses(sentence: Sentence, evidence: Evidence): EvidenceClause[] {
  const limitedSentences = evidence.sentences.filter(
    ({ text }) => ONE_OF_PATTERN.test(foldText(text)) && !SINGLE_MEMBER_PATTERN.test(foldText(sentence.text)),
  );
  return evidence.clauses.filter(
    (source) =>
      limitedSentences.includes(source.sentence) ||
      source.figures.some((figure) => isDroppedFigure(figure, sentence) && isShareOrRank(figure, source.sentence)),
  );
}

/** Returns the clauses of `sentence` that restate a clause of the evidence without the part that limits it. */
export function listWidenedClauses(sentence: Sentence, evidence: Evidence): Clause[] {
  const limitedClauses = listLimitedClauses(sentence, evidence);
  if (limitedClauses.length === 0) return [];
  return sentence.clauses.filter((clause) =>
    selectTopicTerms(clause).some((term) => {
      const mentions = findMentions(term, evidence);
      return mentions.length > 0 && mentions.every((mention) => limitedClauses.includes(mention.clause));
    }),
  );
}
