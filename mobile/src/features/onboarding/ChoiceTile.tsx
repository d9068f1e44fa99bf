import type { ReactElement, ReactNode } from 'react';
import { playHaptic, ScalePressable } from '../../components/ui';

interface ChoiceTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  containerClassName: string;
  className: string;
  children: ReactNode;
}

/** One radio of a grid. */
export function ChoiceTile({ label, isSelected, onPress, className, ...props }: ChoiceTileProps): ReactElement {
  const stateClasses = isSelected ? 'border-foreground bg-primary-tint' : 'border-surface bg-surface';
  return (
    <ScalePressable
      {...props}
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className={`rounded-input border-2 ${stateClasses} ${className}`}
      onPress={() => {
        playHaptic('select');
        onPress();
      }}
    />
  );
}
