import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '../../theme';
import { GlassCapsule } from './GlassCapsule';
import { Icon, type IconGlyph } from './Icon';
import { ScalePressable } from './ScalePressable';

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
  variant?: 'glass' | 'primary' | 'plain';
  isDisabled?: boolean;
  /** Draws a dot for unread content. Say so in `label` too. */
  hasIndicator?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'glass',
  isDisabled,
  hasIndicator,
}: IconButtonProps): ReactElement {
  const enabledColor = variant === 'plain' ? 'secondary' : 'foreground';
  const glyph = (
    <Icon icon={icon} size={variant === 'plain' ? 20 : 22} color={isDisabled ? 'border-strong' : enabledColor} />
  );
  return (
    <ScalePressable aria-label={label} onPress={() => onPress()} disabled={isDisabled} containerClassName="self-center">
      {variant === 'glass' && <GlassCapsule className="h-12 w-12 items-center justify-center">{glyph}</GlassCapsule>}
      {variant === 'primary' && (
        <View
          className="h-12 w-12 items-center justify-center rounded-full bg-primary"
          style={{ boxShadow: SHADOWS.primary }}
        >
          {glyph}
        </View>
      )}
      {variant === 'plain' && <View className="h-11 w-11 items-center justify-center">{glyph}</View>}
      {hasIndicator && (
        <View className="absolute right-0 top-0 h-3.5 w-3.5 rounded-full border-2 border-background bg-marker" />
      )}
    </ScalePressable>
  );
}
