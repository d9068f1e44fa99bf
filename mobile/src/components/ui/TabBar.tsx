import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '../../theme';
import { GlassCapsule } from './GlassCapsule';
import { playHaptic } from './haptics';
import { Icon, type IconGlyph } from './Icon';
import { TAB_BAR_HEIGHT, useBottomMargin } from './insets';
import { ScalePressable } from './ScalePressable';
import { TabList, type TabRef } from './TabList';
import { Text } from './Text';
import { useIsNarrowScreen } from './useIsNarrowScreen';

interface TabItem {
  name: string;
  label: string;
  icon: IconGlyph;
}

interface TabButtonProps extends TabItem {
  isSelected: boolean;
  onSelect: (name: string) => void;
}

interface TabBarProps extends Pick<TabButtonProps, 'onSelect'> {
  tabs: TabItem[];
  selectedName: string | undefined;
}

const TabButton = memo(function TabButton({ name, label, icon, isSelected, onSelect }: TabButtonProps): ReactElement {
  const iconPaddingClass = useIsNarrowScreen() ? 'px-2.5' : 'px-3';
  const selectTab = (): void => {
    playHaptic('select');
    onSelect(name);
  };
  return (
    <ScalePressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={selectTab}
      className={`h-12 flex-row items-center gap-2 ${isSelected ? 'px-3.5' : iconPaddingClass}`}
    >
      <Icon icon={icon} size={24} color={isSelected ? 'foreground' : 'inactive'} />
      {isSelected && (
        <Text weight="medium" maxFontSizeMultiplier={1.15}>
          {label}
        </Text>
      )}
    </ScalePressable>
  );
});

/** The floating capsule. The selected tab widens to show its label. */
export const TabBar = memo(function TabBar({ tabs, selectedName, onSelect }: TabBarProps): ReactElement {
  const bottom = useBottomMargin();
  const selectedRef: TabRef = useRef(null);
  return (
    <View className="absolute self-center" style={{ bottom }}>
      <GlassCapsule className="justify-center px-1.5" style={{ height: TAB_BAR_HEIGHT }}>
        <TabList
          selectedRef={selectedRef}
          selectionKey={selectedName}
          indicatorStyle={{ backgroundColor: colors.border, opacity: 0.6 }}
          className="flex-row"
        >
          {tabs.map((tab) => {
            const isSelected = tab.name === selectedName;
            return (
              <View key={tab.name} ref={isSelected ? selectedRef : undefined} collapsable={false}>
                <TabButton {...tab} isSelected={isSelected} onSelect={onSelect} />
              </View>
            );
          })}
        </TabList>
      </GlassCapsule>
    </View>
  );
});
