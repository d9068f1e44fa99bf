import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, useIsLargeText } from '../../../components/ui';

interface FixActionsProps {
  dismissLabel: string;
  onDismiss: () => void;
  /** The main button, with `className="grow"`. */
  children: ReactNode;
}

export function FixActions({ dismissLabel, onDismiss, children }: FixActionsProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        label={dismissLabel}
        variant="secondary"
        className={isLargeText ? 'w-full' : 'min-w-24'}
        onPress={onDismiss}
      />
      {children}
    </View>
  );
}
