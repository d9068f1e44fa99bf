import { REMOVED_DATA_KINDS, type RemovedDataKind } from '@kerteriz/shared/cv-files';
import { foldText } from '@kerteriz/shared/text';
import { splitSentences } from '../../cv-studio/wording/sentences.ts';
import { LABELS } from './fieldLabels.ts';

function buildPattern(sources: string[]): RegExp {
  return new RegExp(`\\b(?:${sources.join('|')})`);
}

const ANY_STATEMENT_PATTERN = buildPattern(Object.values(LABELS.sensitiveStatements).flat());
const STATEMENT_PATTERNS = REMOVED_DATA_KINDS.flatMap((kind) => {
  const sources = LABELS.sensitiveStatements[kind];
  return sources ? { kind, pattern: buildPattern(sources) } : [];
});

/** Removes the sentences of `text` in which the writer states special-category data, and adds their kinds to `removedKinds`. */
export function removeSensitiveStatements(text: string, removedKinds: Set<RemovedDataKind>): string {
  if (!ANY_STATEMENT_PATTERN.test(foldText(text))) return text;
  const keptSentences: string[] = [];
  for (const sentence of splitSentences(text)) {
    const matches = STATEMENT_PATTERNS.filter(({ pattern }) => pattern.test(foldText(sentence)));
    for (const { kind } of matches) removedKinds.add(kind);
    if (matches.length === 0) keptSentences.push(sentence);
  }
  return keptSentences.join(' ');
}
