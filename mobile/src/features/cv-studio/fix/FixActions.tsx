import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui';

interface FixActionsProps {
  dismissLabel: string;
  onDismiss: () => void;
  /** The main button, with `className="grow"`. */
  children: ReactNode;
}

export function FixActions({ dismissLabel, onDismiss, children }: FixActionsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button label={dismissLabel} variant="secondary" className="min-w-24" onPress={onDismiss} />
      {children}
    </View>
  );
}
