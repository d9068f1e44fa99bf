import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LogoMark } from './LogoMark';
import { Text } from './Text';

/** The coach's voice. `isMuted` is for notes that repeat down a list. */
export function CoachNote({ text, isMuted }: { text: string; isMuted?: boolean }): ReactElement {
  return (
    <View className={`flex-row gap-2 rounded-input px-3 py-2.5 ${isMuted ? 'bg-surface' : 'bg-primary-tint'}`}>
      <LogoMark size={20} />
      <Text variant="small" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
