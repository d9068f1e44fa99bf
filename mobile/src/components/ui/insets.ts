import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 60;
const MIN_BOTTOM_MARGIN = 12;

/** Returns the distance from the screen's bottom edge to the lowest control. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN);
}

/** Returns the distance from the screen's bottom edge to the first point above the tab bar. */
export function useTabBarClearance(): number {
  return useBottomMargin() + TAB_BAR_HEIGHT + MIN_BOTTOM_MARGIN;
}
