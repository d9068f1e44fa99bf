import type { ReactElement } from 'react';
import { View } from 'react-native';

interface PreviewBar {
  height: number;
  /** The distance above the baseline. */
  offset?: number;
  isHighlighted?: boolean;
}

/** A bar drawing without figures, for the preview of a LockedView. */
export function PreviewBars({ bars }: { bars: PreviewBar[] }): ReactElement {
  return (
    <View className="flex-row items-end gap-1.5 pt-2">
      {bars.map(({ height, offset, isHighlighted }, index) => (
        <View
          key={index}
          className={`flex-1 rounded-md ${isHighlighted ? 'bg-primary' : 'bg-secondary'}`}
          style={{ height, marginBottom: offset }}
        />
      ))}
    </View>
  );
}
