import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { ColorToken, Tone } from '../../theme';
import { Icon, type IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

/** A rounded group of `bg-surface` rows; the gaps between them are the white dividers. */
export function ListGroup({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`gap-0.5 overflow-hidden rounded-card ${className}`} {...props} />;
}

export interface ListRowContentProps {
  title: string;
  titleColor?: ColorToken;
  subtitle?: string;
  icon?: IconGlyph;
  iconTone?: Tone;
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** A status. It replaces the chevron, and moves below the text at a large text size. */
  badge?: ReactNode;
  /** Replaces the chevron of a pressable row; null leaves it out. */
  trailing?: ReactNode;
}

export function ListRowContent(props: ListRowContentProps): ReactElement {
  const { title, titleColor, subtitle, icon, iconTone, leading, value, badge, trailing } = props;
  const isLargeText = useIsLargeText();
  const valueText = value ? (
    <Text variant="small" color="secondary" className={isLargeText ? '' : 'max-w-[45%] text-right'}>
      {value}
    </Text>
  ) : null;
  return (
    <>
      {icon && !isLargeText ? <IconTile icon={icon} tone={iconTone} /> : leading}
      <View className="flex-1">
        <Text weight="medium" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="secondary">
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && valueText}
        {isLargeText && badge ? <View className="mt-1 items-start">{badge}</View> : null}
      </View>
      {!isLargeText && valueText}
      {!isLargeText && badge ? badge : trailing}
    </>
  );
}

export interface ListRowProps
  extends ListRowContentProps, Pick<ScalePressableProps, 'role' | 'aria-checked' | 'disabled'> {
  onPress?: () => void;
}

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

export function ListRow({
  onPress,
  role = 'button',
  'aria-checked': isChecked,
  disabled,
  ...content
}: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View className={`bg-surface ${ROW_CLASSES}`}>
        <ListRowContent {...content} />
      </View>
    );
  }
  const { trailing = <Icon icon={ChevronRight} size={18} color="inactive" /> } = content;
  return (
    <ScalePressable
      role={role}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress()}
      containerClassName="bg-surface"
      className={ROW_CLASSES}
    >
      <ListRowContent {...content} trailing={trailing} />
    </ScalePressable>
  );
}
