import { foldText } from '@kerteriz/shared/text';
import { subtractAmounts } from '../amounts.ts';
import type { Clause, Sentence } from '../clauses.ts';
import { isTurkishPartitive } from '../countedTerms.ts';
import {
  findMentions,
  hasStemsOf,
  restatesAny,
  selectTopicTerms,
  type Evidence,
  type EvidenceClause,
} from '../evidence.ts';
import type { Figure } from '../figures.ts';
import { getConnector, getSurroundings } from '../surroundings.ts';
import type { Term } from '../terms.ts';
import { countsSameThing } from './countedNouns.ts';
import { listEqualFigures, type FigureMention } from './movedFigures.ts';

const CONTEXT_LENGTH = 40;
const SHARE_PATTERN = /# (out )?of |\bof (which|whom) (\w+ )?#|\d uzerinden (\w+ )?#|#\/\d/;
const RANK_PATTERN = /#[ -](\w+est|most)\b|\ben (\w+ ){1,2}#|# (author|yazar)/;
/** A lone `one` or `biri` is not parsed as a figure. */
const ONE_OF_PATTERN =
  /\b(one|first(?! half)) (\w+ )?of (which|whom|([\w'’]+ ){0,2}(\d|two|three|four|five|six|seven|eight|nine|ten))|([dt][ae]n|[,;]) biri(n[ei]|nde|y\w+)?\b/;
const SINGLE_MEMBER_PATTERN =
  /\b(one|1|first|single|among|part|(team|group)(?!['’]s)|co|ortak|bir(i\w*)?|arasi\w+|eki[pb]\w*)\b/;

function isDropped(figure: Figure, sentence: Sentence): boolean {
  return listEqualFigures(figure, sentence).length === 0;
}

/** Returns true for a share or a rank: `3 of 20`, `ürünün %60'ı`, `a 7 km section of the 330 km road`, `second-highest`. */
function isPart(figure: Figure, { text, figures }: Sentence): boolean {
  const surroundings = getSurroundings(text, figure, CONTEXT_LENGTH);
  if (figure.unit === 'ordinal') return RANK_PATTERN.test(surroundings);
  if (isTurkishPartitive(figure, surroundings) || / of$/i.test(figure.text)) return true;
  if (/^(count|percent|point)$/.test(figure.unit) && SHARE_PATTERN.test(surroundings)) return true;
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
      source.figures.some((figure) => isDropped(figure, sentence) && isPart(figure, source.sentence)),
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

/** Returns true when `sentence` keeps only one half of `Q4 2021`, `90-120` or `5 minutes 20 seconds`. */
export function isTruncated({ figure, sentence: { text, figures } }: FigureMention, sentence: Sentence): boolean {
  if (figure.unit === 'calendarYear')
    return figure.countedTerms.length > 0 && !restatesAny(figure.countedTerms, sentence.terms);
  return figures.some(
    (other) =>
      isDropped(other, sentence) &&
      !Number.isNaN(subtractAmounts(other, figure)) &&
      /^[-– ]$/.test(getConnector(text, figure, other)),
  );
}

/** Returns true when stating `figure` for `other` would inflate a claim or change its date. */
function isInflatedBy(other: Figure, figure: Figure): boolean {
  if (/^(from|to|by)$/.test(other.role ?? '')) return false;
  if (other.unit === 'calendarYear') return figure.unit === 'calendarYear';
  return other.unit === 'count' ? other.value < figure.value : subtractAmounts(other, figure) < 0;
}

/** Returns true when a figure takes the subject of a dropped one: `signed 30 clients` from `called 30 clients and signed 6`. */
export function replacesDroppedFigure({ figure, sentence }: FigureMention, source: EvidenceClause): boolean {
  const isReplaced = (other: Figure, clause: Clause): boolean => {
    if (!isDropped(other, sentence) || !isInflatedBy(other, figure)) return false;
    const isSameClause = clause.terms === source.terms;
    const nouns = other.unit === 'calendarYear' ? [] : other.countedTerms;
    // A count of something else is replaced only when its noun is dropped too: `3 patients in a 24-bed unit`.
    if (nouns.length > 0 && (other.unit !== figure.unit || !countsSameThing(figure, other, [])))
      return isSameClause && figure.unit === 'count' && !restatesAny(nouns, sentence.terms);
    const end = clause.figures.find(({ start }) => start > other.start)?.start ?? Infinity;
    const isSubject = (term: Term): boolean =>
      isSameClause ? term.start > other.start && term.start < end : !hasStemsOf(source.concepts, term);
    return restatesAny(selectTopicTerms(clause).filter(isSubject), sentence.terms);
  };
  return source.sentence.clauses.some((clause) => clause.figures.some((other) => isReplaced(other, clause)));
}
