import { splitHighlightedText } from '@kerteriz/shared/tailoring';
import type { ReactElement } from 'react';
import { Text, type TextProps } from './Text';

interface HighlightedTextProps extends TextProps {
  text: string;
  highlights: string[] | undefined;
  /** Also draws the marker colour behind the bold terms. */
  isMarked?: boolean;
}

export function HighlightedText({ text, highlights, isMarked, ...textProps }: HighlightedTextProps): ReactElement {
  return (
    <Text {...textProps}>
      {splitHighlightedText(text, highlights).map((run, index) =>
        run.isHighlighted ? (
          <Text key={index} weight="semibold" className={isMarked ? 'rounded bg-inserted' : ''}>
            {run.text}
          </Text>
        ) : (
          run.text
        ),
      )}
    </Text>
  );
}
