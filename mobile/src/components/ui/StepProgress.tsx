import type { ReactElement } from 'react';
import { View } from 'react-native';

interface StepProgressProps {
  stepCount: number;
  completedCount: number;
  /** The text equivalent, such as "Step 2 of 5". */
  label: string;
  isOnDark?: boolean;
  className?: string;
}

export function StepProgress({
  stepCount,
  completedCount,
  label,
  isOnDark,
  className = '',
}: StepProgressProps): ReactElement {
  const getStepClass = (index: number): string => {
    if (index < completedCount) return isOnDark ? 'bg-primary' : 'bg-foreground';
    if (!isOnDark) return 'bg-border';
    return index === completedCount ? 'bg-inverse' : 'bg-secondary';
  };
  return (
    <View accessible role="img" aria-label={label} className={`flex-row gap-1 ${className}`}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} className={`h-1.5 flex-1 rounded-full ${getStepClass(index)}`} />
      ))}
    </View>
  );
}
