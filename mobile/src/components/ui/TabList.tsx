import {
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type RefObject,
} from 'react';
import { View, type LayoutRectangle, type ViewProps, type ViewStyle } from 'react-native';
import { shallow } from 'zustand/shallow';
import { SlidingIndicator } from './SlidingIndicator';

export type TabRef = RefObject<ComponentRef<typeof View> | null>;

interface TabListProps extends ViewProps {
  /** The ref of the selected child. */
  selectedRef: TabRef;
  /** The selected child is measured whenever this value or the list's layout changes. */
  selectionKey: unknown;
  indicatorStyle: ViewStyle;
  /** The distance of the indicator from the top and the bottom of the selected child. */
  indicatorInset?: number;
}

/** Draws an indicator behind its selected child. It holds the frame itself, so a measurement renders no child again. */
export function TabList(props: TabListProps): ReactElement {
  const { selectedRef, selectionKey, indicatorStyle, indicatorInset = 0, children, ...viewProps } = props;
  const listRef: TabRef = useRef(null);
  const [frame, setFrame] = useState<LayoutRectangle>();

  const measureFrame = useCallback(() => {
    if (!listRef.current) return;
    selectedRef.current?.measureLayout(listRef.current, (x, y, width, height) => {
      const newFrame = { x, y: y + indicatorInset, width, height: height - 2 * indicatorInset };
      if (width > 0) setFrame((oldFrame) => (shallow(oldFrame, newFrame) ? oldFrame : newFrame));
    });
  }, [selectedRef, indicatorInset]);
  useLayoutEffect(measureFrame, [measureFrame, selectionKey]);

  return (
    <View ref={listRef} onLayout={measureFrame} role="tablist" {...viewProps}>
      {frame && <SlidingIndicator frame={frame} style={indicatorStyle} />}
      {children}
    </View>
  );
}
