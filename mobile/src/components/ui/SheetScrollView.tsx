import {
  createBottomSheetScrollableComponent,
  SCROLLABLE_TYPE,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { use, useLayoutEffect, type ComponentRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import Animated from 'react-native-reanimated';
import { SheetStateContext } from './sheetState';

interface SheetScrollViewProps extends ScrollViewProps {
  /** The ref of the only child. */
  contentRef: RefObject<ComponentRef<typeof View> | null>;
}

function PreloadableScrollView(props: SheetScrollViewProps): ReactElement {
  const { contentRef, onLayout, onContentSizeChange, children, ...scrollViewProps } = props;
  const { isPreloaded } = use(SheetStateContext);

  // Measuring in the commit that shows the content starts the animation before the layout event arrives.
  useLayoutEffect(() => {
    if (isPreloaded) return;
    const size = contentRef.current?.getBoundingClientRect?.();
    if (size) onContentSizeChange?.(size.width, size.height);
  }, [isPreloaded, contentRef, onContentSizeChange]);

  return (
    <ScrollView
      {...scrollViewProps}
      onLayout={(event) => {
        if (!isPreloaded) onLayout?.(event);
      }}
      onContentSizeChange={(width, height) => {
        if (!isPreloaded) onContentSizeChange?.(width, height);
      }}
    >
      {children}
    </ScrollView>
  );
}

/** The scroll view of a sheet. The sheet stays below the screen until this reports the size of its content. */
export const SheetScrollView = createBottomSheetScrollableComponent<BottomSheetScrollViewMethods, SheetScrollViewProps>(
  SCROLLABLE_TYPE.SCROLLVIEW,
  Animated.createAnimatedComponent(PreloadableScrollView),
);
