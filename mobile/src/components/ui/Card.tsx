import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CompassDial } from './CompassDial';
import { ScalePressable } from './ScalePressable';

const VARIANT_CLASSES = {
  outlined: 'rounded-card border border-border bg-background p-4',
  filled: 'rounded-card bg-surface p-4',
  selected: 'rounded-card border-2 border-foreground bg-primary-tint p-4',
  hero: 'overflow-hidden rounded-hero bg-foreground p-5',
};

interface CardProps {
  children: ReactNode;
  /** A screen has at most one dark `hero` card. */
  variant?: keyof typeof VARIANT_CLASSES;
  className?: string;
  onPress?: () => void;
  /** The position of a pressable card in its parent. */
  containerClassName?: string;
  accessibilityLabel?: string;
}

export function Card({ children, variant = 'outlined', className = '', onPress, ...props }: CardProps): ReactElement {
  const surfaceClassName = `${VARIANT_CLASSES[variant]} ${className}`;
  const content = (
    <>
      {variant === 'hero' && <CompassDial size={220} color="inverse-surface" className="absolute -right-16 -top-32" />}
      {children}
    </>
  );
  if (!onPress) return <View className={surfaceClassName}>{content}</View>;
  return (
    <ScalePressable
      isStretched
      onPress={() => onPress()}
      aria-label={props.accessibilityLabel}
      containerClassName={props.containerClassName}
      className={surfaceClassName}
    >
      {content}
    </ScalePressable>
  );
}
