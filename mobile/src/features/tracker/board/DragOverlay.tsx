import type { Application } from '@kerteriz/shared/tracker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { PAGE_INSET, SHADOWS } from '../../../theme';
import { ApplicationCardContent, CARD_CLASSES } from '../ApplicationCard';
import type { Point } from './dropTarget';

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 8, left: PAGE_INSET, right: PAGE_INSET, pointerEvents: 'none' },
});

/** The copy of a card that follows the finger. The card itself cannot leave its list, which clips it. */
export function DragOverlay({
  application,
  offset,
}: {
  application: Application;
  offset: SharedValue<Point>;
}): ReactElement {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }, { rotate: '-2deg' }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.overlay, positionStyle]}>
      <View className={CARD_CLASSES} style={{ boxShadow: SHADOWS.floating }}>
        <ApplicationCardContent application={application} />
      </View>
    </Animated.View>
  );
}
