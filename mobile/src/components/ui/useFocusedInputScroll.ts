import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ComponentRef, type RefObject } from 'react';
import { TextInput, type LayoutChangeEvent, type View } from 'react-native';

/** Leaves room for the hint or error under the input. */
const INPUT_BOTTOM_MARGIN = 32;

interface FocusedInputScroll {
  scrollRef: RefObject<BottomSheetScrollViewMethods | null>;
  contentRef: RefObject<ComponentRef<typeof View> | null>;
  /** Pass as the scroll view's `onLayout`. */
  scrollToFocusedInput: (event: LayoutChangeEvent) => void;
}

/** A tall sheet shrinks when the keyboard opens, but the library does not scroll the focused input back into view. */
export function useFocusedInputScroll(): FocusedInputScroll {
  const scrollRef: FocusedInputScroll['scrollRef'] = useRef(null);
  const contentRef: FocusedInputScroll['contentRef'] = useRef(null);

  function scrollToFocusedInput(event: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = top + height + INPUT_BOTTOM_MARGIN - viewportHeight;
      if (y > 0) scrollRef.current?.scrollTo({ y, animated: false });
    });
  }
  return { scrollRef, contentRef, scrollToFocusedInput };
}
