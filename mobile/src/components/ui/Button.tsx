import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, SHADOWS, type ColorToken } from '../../theme';
import { Icon, type IconGlyph } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'dark' | 'inverse' | 'danger' | 'ghost';

const APPEARANCES: Record<ButtonVariant | 'disabled', { className: string; color: ColorToken; boxShadow?: string }> = {
  primary: { className: 'bg-primary', color: 'foreground', boxShadow: SHADOWS.primary },
  secondary: { className: 'border border-border bg-background', color: 'foreground', boxShadow: SHADOWS.control },
  dark: { className: 'bg-foreground', color: 'inverse' },
  inverse: { className: 'bg-inverse-surface', color: 'inverse' },
  danger: { className: 'bg-danger-tint', color: 'danger' },
  ghost: { className: '', color: 'secondary' },
  disabled: { className: 'bg-border', color: 'secondary' },
};

const SIZE_CLASSES = { large: 'min-h-14 px-5', small: 'min-h-11 px-4' };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconGlyph;
  /** Drawn in a dark circle after the label. */
  count?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  /** The position in the parent, such as `flex-1` or `self-start`. */
  className?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    onPress,
    variant = 'primary',
    size = 'large',
    icon,
    count,
    isLoading = false,
    isDisabled = false,
  } = props;
  const { className, color, boxShadow } = APPEARANCES[isDisabled && variant !== 'ghost' ? 'disabled' : variant];
  return (
    <ScalePressable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={props.accessibilityLabel}
      containerClassName={props.className}
      className={`flex-row items-center justify-center gap-2 rounded-full py-1.5 ${SIZE_CLASSES[size]} ${className}`}
      style={{ boxShadow }}
    >
      {variant === 'primary' && !isDisabled && (
        <LinearGradient
          colors={[colors['primary-sheen'], colors.primary]}
          style={[StyleSheet.absoluteFill, { margin: 1, borderRadius: 999 }]}
        />
      )}
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} size={size === 'large' ? 20 : 18} color={color} />}
      <Text
        variant={size === 'large' ? 'body' : 'small'}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
      {count !== undefined && (
        <View className="min-w-6 items-center rounded-full bg-foreground px-1.5 py-1">
          <Text variant="caption" weight="semibold" color="inverse">
            {count}
          </Text>
        </View>
      )}
    </ScalePressable>
  );
}
