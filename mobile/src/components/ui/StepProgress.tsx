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
  const [completedClass, remainingClass] = isOnDark ? ['bg-primary', 'bg-secondary'] : ['bg-foreground', 'bg-border'];
  return (
    <View accessible role="img" aria-label={label} className={`flex-row gap-1 ${className}`}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={`h-1.5 flex-1 rounded-full ${index < completedCount ? completedClass : remainingClass}`}
        />
      ))}
    </View>
  );
}
