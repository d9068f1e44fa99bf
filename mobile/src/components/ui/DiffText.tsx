import { diffArrays } from 'diff/lib/diff/array.js';
import { Fragment, useMemo, type ReactElement } from 'react';
import { Text, type TextProps } from './Text';

interface DiffTextProps extends Omit<TextProps, 'children'> {
  before: string;
  after: string;
  /** False shows only `after`, with its new words highlighted. */
  showsRemovedWords?: boolean;
}

/** A word-level diff. Screen readers hear `after`. */
export function DiffText({ before, after, showsRemovedWords = true, ...textProps }: DiffTextProps): ReactElement {
  const changes = useMemo(() => diffArrays(before.match(/\S+/g) ?? [], after.match(/\S+/g) ?? []), [before, after]);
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
