import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ComponentRef, type RefObject } from 'react';
import { TextInput, type LayoutChangeEvent, type View } from 'react-native';

/** Leaves room for the label above the input, and for the hint or error below it. */
const INPUT_MARGIN = 32;

interface FocusedInputScroll {
  scrollRef: RefObject<BottomSheetScrollViewMethods | null>;
  contentRef: RefObject<ComponentRef<typeof View> | null>;
  /** Pass as the content's `onLayout`. */
  storeContentHeight: (event: LayoutChangeEvent) => void;
  /** Pass as the scroll view's `onLayout`. */
  scrollToFocusedInput: (event: LayoutChangeEvent) => void;
}

/**
 * A tall sheet shrinks when the keyboard opens, but the library does not scroll the focused input back into view.
 * This does, and also reveals the buttons at the end of the sheet when they fit on the screen with the input.
 */
export function useFocusedInputScroll(): FocusedInputScroll {
  const scrollRef: FocusedInputScroll['scrollRef'] = useRef(null);
  const contentRef: FocusedInputScroll['contentRef'] = useRef(null);
  const contentHeight = useRef(0);

  function storeContentHeight(event: LayoutChangeEvent): void {
    contentHeight.current = event.nativeEvent.layout.height;
  }

  function scrollToFocusedInput(event: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;

    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const canShowEnd = contentHeight.current - top + INPUT_MARGIN <= viewportHeight;
      const y = (canShowEnd ? contentHeight.current : top + height + INPUT_MARGIN) - viewportHeight;
      if (y > 0) scrollRef.current?.scrollTo({ y, animated: false });
    });
  }
  return { scrollRef, contentRef, storeContentHeight, scrollToFocusedInput };
}
