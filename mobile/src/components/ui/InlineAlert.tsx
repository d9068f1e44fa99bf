import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { colors, TONES } from '../../theme';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

interface InlineAlertProps {
  icon: IconGlyph;
  tone?: 'neutral' | 'tint' | 'success' | 'warning' | 'danger' | 'info';
  title: string;
  message?: string;
  /** Small buttons, each with `className="grow"`. They stack when they do not fit in a row. */
  children?: ReactNode;
}

export function InlineAlert({ icon, tone = 'warning', title, message, children }: InlineAlertProps): ReactElement {
  const { fill, content } = TONES[tone];
  const isProblem = tone === 'warning' || tone === 'danger';
  return (
    <View
      role={isProblem ? 'alert' : 'status'}
      aria-live="polite"
      className="gap-3 rounded-input px-3.5 py-3"
      style={{ backgroundColor: colors[fill] }}
    >
      <View className="flex-row gap-2.5">
        <Icon icon={icon} color={content} />
        <View className="flex-1 gap-0.5">
          <Text variant="small" weight={message ? 'semibold' : 'medium'}>
            {title}
          </Text>
          {message ? (
            <Text variant="small" color="secondary">
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children ? <View className="flex-row flex-wrap gap-2">{children}</View> : null}
    </View>
  );
}
