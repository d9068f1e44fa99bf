import { diffArrays } from 'diff/lib/diff/array.js';
import { Fragment, useMemo, type ReactElement } from 'react';
import { Text, type TextProps } from './Text';

interface DiffTextProps extends Omit<TextProps, 'children'> {
  before: string;
  after: string;
  /** False shows only `after`, with its new words highlighted. */
  showsRemovedWords?: boolean;
}

/** Compares without closing punctuation, so that a word is not marked because the sentence now ends after it. */
function diffWords(before: string, after: string): { added: boolean; removed: boolean; value: string[] }[] {
  const trimPunctuation = (word: string): string => word.replace(/[.,;:]$/, '');
  return diffArrays<string>(before.match(/\S+/g) ?? [], after.match(/\S+/g) ?? [], {
    comparator: (first, second) => trimPunctuation(first) === trimPunctuation(second),
  });
}

/** A word-level diff. Screen readers hear `after`. */
export function DiffText({ before, after, showsRemovedWords = true, ...textProps }: DiffTextProps): ReactElement {
  const changes = useMemo(() => diffWords(before, after), [before, after]);
  const visibleChanges = changes.filter((change) => showsRemovedWords || !change.removed);
  return (
    <Text role="group" aria-label={after} {...textProps}>
      {visibleChanges.map(({ added, removed, value }, index) => (
        <Fragment key={index}>
          {index > 0 && ' '}
          {added && <Text className="rounded bg-inserted">{value.join(' ')}</Text>}
          {removed && (
            <Text color="secondary" className="line-through">
              {value.join(' ')}
            </Text>
          )}
          {!added && !removed && value.join(' ')}
        </Fragment>
      ))}
    </Text>
  );
}
