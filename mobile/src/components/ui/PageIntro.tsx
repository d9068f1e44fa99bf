import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** The large question or statement that opens a step. */
export function PageIntro({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View className="gap-2 py-2">
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="secondary">{message}</Text>
    </View>
  );
}
