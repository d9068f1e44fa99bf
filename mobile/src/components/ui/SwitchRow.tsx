import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION } from '../../theme';
import { playHaptic } from './haptics';
import { ListRow, type ListRowContentProps } from './List';

const TRANSITION = MOTION.transition;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowContentProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so screen readers announce one control and the target is the row. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TRANSITION) }],
  }));
  const toggleSwitch = (): void => {
    playHaptic('select');
    onChange(!isOn);
  };
  const track = (
    <View className={`h-[30px] w-[50px] items-start rounded-full p-[3px] ${isOn ? 'bg-foreground' : 'bg-inactive'}`}>
      <Animated.View style={thumbStyle}>
        <View className={`h-6 w-6 rounded-full ${isOn ? 'bg-primary' : 'bg-background'}`} />
      </Animated.View>
    </View>
  );
  return <ListRow {...content} role="switch" aria-checked={isOn} onPress={toggleSwitch} trailing={track} />;
}
