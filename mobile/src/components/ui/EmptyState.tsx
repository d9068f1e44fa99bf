import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { SHADOWS, type Tone } from '../../theme';
import { CompassDial } from './CompassDial';
import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const SHORT_SCREEN_HEIGHT = 700;

interface EmptyStateProps {
  icon: IconGlyph;
  tone?: Tone;
  title: string;
  message: string;
  /** One button. */
  children?: ReactNode;
}

function IllustrationCard({ icon, tone, style }: { icon: IconGlyph; tone: Tone; style: ViewStyle }): ReactElement {
  return (
    <View
      className="absolute w-56 flex-row items-center gap-3 rounded-input border border-border bg-background p-3"
      style={style}
    >
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 gap-2">
        <View className="h-2 w-2/3 rounded-full bg-foreground" />
        <View className="h-2 rounded-full bg-border" />
      </View>
    </View>
  );
}

/** An illustration, one sentence and one button. Error and offline views use it too. */
export function EmptyState({ icon, tone = 'primary', title, message, children }: EmptyStateProps): ReactElement {
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <View className="grow items-center justify-center gap-4 pb-4">
      <View aria-hidden className="items-center justify-center self-stretch">
        <CompassDial size={isShortScreen ? 120 : 216} />
        <IllustrationCard
          icon={icon}
          tone={tone}
          style={{ opacity: 0.5, transform: [{ translateX: -16 }, { translateY: -22 }, { rotate: '-6deg' }] }}
        />
        <IllustrationCard
          icon={icon}
          tone={tone}
          style={{
            boxShadow: SHADOWS.floating,
            transform: [{ translateX: 12 }, { translateY: 18 }, { rotate: '3deg' }],
          }}
        />
      </View>
      <View className="max-w-80 gap-2">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text color="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {children ? <View className="min-w-44 max-w-full pt-2">{children}</View> : null}
    </View>
  );
}
