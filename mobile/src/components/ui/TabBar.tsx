import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '../../theme';
import { GlassCapsule } from './GlassCapsule';
import { playHaptic } from './haptics';
import { Icon, type IconGlyph } from './Icon';
import { TAB_BAR_HEIGHT, useBottomMargin } from './insets';
import { ScalePressable } from './ScalePressable';
import { SlidingIndicator } from './SlidingIndicator';
import { Text } from './Text';
import { useIsNarrowScreen } from './useIsNarrowScreen';
import { useSelectedFrame } from './useSelectedFrame';

interface TabBarProps {
  tabs: { name: string; label: string; icon: IconGlyph }[];
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

/** The floating capsule. The selected tab widens to show its label. */
export function TabBar({ tabs, selectedName, onSelect }: TabBarProps): ReactElement {
  const bottom = useBottomMargin();
  const iconPaddingClass = useIsNarrowScreen() ? 'px-2.5' : 'px-3';
  const { containerRef, selectedRef, frame, measureFrame } = useSelectedFrame(selectedName);
  const selectTab = (name: string): void => {
    playHaptic('select');
    onSelect(name);
  };
  return (
    <View className="absolute self-center" style={{ bottom }}>
      <GlassCapsule className="justify-center px-1.5" style={{ height: TAB_BAR_HEIGHT }}>
        <View ref={containerRef} onLayout={measureFrame} role="tablist" className="flex-row">
          {frame && <SlidingIndicator frame={frame} style={{ backgroundColor: colors.border, opacity: 0.6 }} />}
          {tabs.map(({ name, label, icon }) => {
            const isSelected = name === selectedName;
            return (
              <View key={name} ref={isSelected ? selectedRef : undefined} collapsable={false}>
                <ScalePressable
                  role="tab"
                  aria-label={label}
                  aria-selected={isSelected}
                  onPress={() => selectTab(name)}
                  className={`h-12 flex-row items-center gap-2 ${isSelected ? 'px-3.5' : iconPaddingClass}`}
                >
                  <Icon icon={icon} size={24} color={isSelected ? 'foreground' : 'inactive'} />
                  {isSelected && (
                    <Text weight="medium" maxFontSizeMultiplier={1.15}>
                      {label}
                    </Text>
                  )}
                </ScalePressable>
              </View>
            );
          })}
        </View>
      </GlassCapsule>
    </View>
  );
}
