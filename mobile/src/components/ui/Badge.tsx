import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, TONES, type Tone } from '../../theme';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconGlyph;
  size?: 'small' | 'large';
  className?: string;
}

/** A status capsule that cannot be pressed. */
export function Badge({ label, tone = 'neutral', icon, size = 'small', className = '' }: BadgeProps): ReactElement {
  const { fill, content } = TONES[tone];
  const isLarge = size === 'large';
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full ${isLarge ? 'px-3 py-2' : 'px-2.5 py-1'} ${className}`}
      style={{ backgroundColor: colors[fill] }}
    >
      {icon && <Icon icon={icon} size={isLarge ? 15 : 13} color={content} />}
      <Text variant={isLarge ? 'small' : 'caption'} weight="medium" color={content} className="shrink">
        {label}
      </Text>
    </View>
  );
}
