import { useCallback, useLayoutEffect, useRef, useState, type ComponentRef, type RefObject } from 'react';
import type { LayoutRectangle, View } from 'react-native';

type ViewRef = RefObject<ComponentRef<typeof View> | null>;

interface SelectedFrame {
  containerRef: ViewRef;
  selectedRef: ViewRef;
  frame: LayoutRectangle | undefined;
  /** Pass as the container's `onLayout`. */
  measureFrame: () => void;
}

/** Measures the selected child within its container whenever `selectionKey` or the container's layout changes. */
export function useSelectedFrame(selectionKey: unknown): SelectedFrame {
  const containerRef: ViewRef = useRef(null);
  const selectedRef: ViewRef = useRef(null);
  const [frame, setFrame] = useState<LayoutRectangle>();

  const measureFrame = useCallback(() => {
    if (!containerRef.current) return;
    selectedRef.current?.measureLayout(containerRef.current, (x, y, width, height) => {
      if (width > 0) setFrame({ x, y, width, height });
    });
  }, []);
  useLayoutEffect(measureFrame, [measureFrame, selectionKey]);

  return { containerRef, selectedRef, frame, measureFrame };
}
