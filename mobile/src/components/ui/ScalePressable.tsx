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
  /**
   * Makes the surface as tall as the tallest item of its row. Set it only where the parent determines the width:
   * otherwise Yoga, unlike CSS, grows the control to all of the available height. True by default for a container
   * that shares its row through `flex-1` or `grow`.
   */
  isStretched?: boolean;
}

/** The base of every control: it scales to 0.97 and dims while pressed. */
export function ScalePressable({
  children,
  className,
  style,
  containerClassName,
  isStretched = /\b(flex-1|grow)\b/.test(containerClassName ?? ''),
  ...props
}: ScalePressableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.15 * pressProgress.get(),
    transform: [{ scale: 1 - 0.03 * pressProgress.get() }],
  }));
  const flexGrow = isStretched ? 1 : 0;
  return (
    <Pressable
      role="button"
      className={containerClassName}
      onPressIn={() => pressProgress.set(withTiming(1, MOTION.press))}
      onPressOut={() => pressProgress.set(withTiming(0, MOTION.transition))}
      {...props}
    >
      <Animated.View style={[{ flexGrow }, pressStyle]}>
        <View className={className} style={[{ flexGrow }, style]}>
          {children}
        </View>
      </Animated.View>
    </Pressable>
  );
}
