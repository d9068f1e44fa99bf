import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, TONES, type Tone } from '../../theme';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

interface IconTileProps {
  icon?: IconGlyph;
  /** Initials or a rank, in place of an icon. */
  text?: string;
  tone?: Tone;
}

export function IconTile({ icon, text, tone = 'plain' }: IconTileProps): ReactElement {
  const { fill, content } = TONES[tone];
  return (
    <View
      aria-hidden
      className="h-10 w-10 items-center justify-center rounded-tile"
      style={{ backgroundColor: colors[fill] }}
    >
      {icon ? (
        <Icon icon={icon} color={content} />
      ) : (
        <Text variant="small" weight="semibold" color={content} maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      )}
    </View>
  );
}
