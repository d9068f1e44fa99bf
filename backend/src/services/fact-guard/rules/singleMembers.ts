import { foldText } from '@kerteriz/shared/text';
import type { Sentence } from '../sentences.ts';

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

/** Returns true when `source` is about one of several, and `sentence` no longer says so. */
export function dropsSingleMember(source: Sentence, sentence: Sentence): boolean {
  const sourceText = foldText(source.text);
  const needsSingular =
    ONE_OF_THEM_PATTERN.test(sourceText) ||
    (ONE_OF_GROUP_PATTERN.test(sourceText) && !MEMBERSHIP_PATTERN.test(foldText(sentence.text)));
  return needsSingular && countSingulars(sentence) < countSingulars(source);
}
