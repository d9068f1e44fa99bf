import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION } from '../../theme';

export interface ScalePressableProps extends Omit<PressableProps, 'children' | 'style'> {
  children: ReactNode;
  /** The appearance of the surface that shrinks. */
  className?: string;
  style?: StyleProp<ViewStyle>;
  /** The position in the parent, such as `flex-1`. */
  containerClassName?: string;
}

/** The base of every control: it scales to 0.97 and dims while pressed. */
export function ScalePressable({
  children,
  className = '',
  style,
  containerClassName,
  ...props
}: ScalePressableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.15 * pressProgress.get(),
    transform: [{ scale: 1 - 0.03 * pressProgress.get() }],
  }));
  return (
    <Pressable
      role="button"
      className={containerClassName}
      onPressIn={() => pressProgress.set(withTiming(1, MOTION.press))}
      onPressOut={() => pressProgress.set(withTiming(0, MOTION.transition))}
      {...props}
    >
      <Animated.View style={[{ flexGrow: 1 }, pressStyle]}>
        <View className={`grow ${className}`} style={style}>
          {children}
        </View>
      </Animated.View>
    </Pressable>
  );
}
