import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { colors, type ColorToken } from '../../theme';

export type IconGlyph = LucideIcon;

interface IconProps {
  icon: IconGlyph;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the text or control around it carries the label. */
export const Icon = memo(function Icon({ icon: Glyph, size = 20, color = 'foreground' }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
});
