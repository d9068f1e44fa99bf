import { Text } from '@kerteriz/mobile/src/components/ui';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

export function DevPanelButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label="Dev panel"
      hitSlop={8}
      className="absolute right-0 top-1/3 rounded-l-tile bg-foreground px-1 py-2"
      onPress={onPress}
    >
      <Text variant="caption" color="primary">
        {'D\nE\nV'}
      </Text>
    </Pressable>
  );
}
