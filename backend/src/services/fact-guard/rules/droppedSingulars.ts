import { foldText } from '@kerteriz/shared/text';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import type { Evidence } from '../evidence.ts';
import type { InventedFact } from '../inventedFact.ts';
import { selectTopicTerms, type Sentence } from '../sentences.ts';

// A lone `one` or `biri` is neither a term nor a figure, so these patterns match the folded sentence.
const SINGULAR_PATTERN = /\b(one|first|single|tek|bir(i\w*)?)\b/g;
/** `one of which won`, `; biri kısa listeye girdi` */
const ONE_OF_THEM_PATTERN = /([,;]|\b(and|with|ve)) (one (of (them|which|whom)|was|in|\w+ed)|biri(n[ei]|nde)?)\b/;
/** `one of five engineers`, `kuruculardan biriyim` */
const ONE_OF_GROUP_PATTERN =
  /\b(one|first(?! half)) (\w+ )?of (which|whom|([\w'’]+ ){0,2}(\d|two|three|four|five|six|seven|eight|nine|ten))|([dt][ae]n|[,;]) biri(n[ei]|nde|y\w+)?\b/;
const MEMBERSHIP_PATTERN = /\b(among|part|(team|group)(?!['’]s)|co|ortak|arasi\w+|eki[pb]\w*)\b/;

function countSingulars({ text, figures }: Sentence): number {
  const digitOnes = figures.filter((figure) => figure.value === 1 && figure.text.startsWith('1'));
  return digitOnes.length + (foldText(text).match(SINGULAR_PATTERN)?.length ?? 0);
}

/** Returns each sentence of `evidence` that has all the mentions of some term of `sentence`. */
function listSourceSentences(sentence: Sentence, evidence: Evidence): Sentence[] {
  const sources = selectTopicTerms(sentence).flatMap((term) => {
    const mentions = evidence.findMentions(term);
    const source = mentions[0]?.sentence;
    return source && mentions.every((mention) => mention.sentence === source) ? source : [];
  });
  return uniq(sources);
}

function needsSingular(source: Sentence, sentence: Sentence): boolean {
  const sourceText = foldText(source.text);
  return (
    ONE_OF_THEM_PATTERN.test(sourceText) ||
    (ONE_OF_GROUP_PATTERN.test(sourceText) && !MEMBERSHIP_PATTERN.test(foldText(sentence.text)))
  );
}

/** Finds a sentence that states of several things what its source states of one of them. */
export function findDroppedSingulars(sentence: Sentence, evidence: Evidence): InventedFact[] {
  const sources = listSourceSentences(sentence, evidence);
  const isDropped =
    sources.some((source) => needsSingular(source, sentence)) &&
    countSingulars(sentence) < sumBy(sources, countSingulars);
  return isDropped ? [{ category: 'number', text: sentence.text }] : [];
}
