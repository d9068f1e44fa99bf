import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from './useIsLargeText';

interface AdaptiveRowProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

/** Text between a figure and a control. At a large text size they stack, so that no word has to break. */
export function AdaptiveRow({ leading, trailing, children }: AdaptiveRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className={isLargeText ? 'items-start gap-2' : 'flex-row items-center gap-3'}>
      {leading}
      <View className={isLargeText ? 'self-stretch' : 'flex-1'}>{children}</View>
      {trailing}
    </View>
  );
}
