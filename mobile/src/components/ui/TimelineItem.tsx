import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile } from './IconTile';
import { ListRowContent, type ListRowContentProps } from './List';
import { ScalePressable } from './ScalePressable';

interface TimelineItemProps extends ListRowContentProps {
  /** The last item has no connector below it. */
  isLast: boolean;
  onPress?: () => void;
}

export function TimelineItem({ isLast, onPress, icon, iconTone, ...content }: TimelineItemProps): ReactElement {
  const row = (
    <View className="flex-row items-start gap-3 pb-5">
      {!isLast && <View className="absolute bottom-1 left-[19px] top-11 w-0.5 bg-border" />}
      <ListRowContent leading={<IconTile icon={icon} tone={iconTone} />} {...content} />
    </View>
  );
  return onPress ? <ScalePressable onPress={() => onPress()}>{row}</ScalePressable> : row;
}
