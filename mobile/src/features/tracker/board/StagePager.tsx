import { BOARD_STAGES, getStageIndex, type BoardStage } from '@kerteriz/shared/tracker';
import { useDeferredValue, useEffect, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type NativeScrollEvent } from 'react-native';

interface StagePagerProps {
  selectedStage: BoardStage;
  isScrollEnabled: boolean;
  onSelect: (stage: BoardStage) => void;
  renderPage: (stage: BoardStage) => ReactElement;
}

/** A page out of view mounts and updates in a later render, so that it does not delay the selected page. */
function DeferredPage({ isSelected, children }: { isSelected: boolean; children: ReactNode }): ReactNode {
  const deferredChildren = useDeferredValue(children, null);
  return isSelected ? children : deferredChildren;
}

/** Pages sideways through the stages. Only the selected page and its neighbours are mounted. */
export function StagePager({ selectedStage, isScrollEnabled, onSelect, renderPage }: StagePagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const selectedIndex = getStageIndex(selectedStage);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const visibleIndex = useRef(selectedIndex);

  useEffect(() => {
    // A swipe has already brought its page into view.
    if (visibleIndex.current === selectedIndex) return;
    visibleIndex.current = selectedIndex;
    scrollRef.current?.scrollTo({ x: selectedIndex * width, animated: false });
  }, [selectedIndex, width]);

  function restoreOffset(): void {
    scrollRef.current?.scrollTo({ x: visibleIndex.current * width, animated: false });
  }

  function selectVisiblePage({ contentOffset, layoutMeasurement }: NativeScrollEvent): void {
    const index = Math.round(contentOffset.x / width);
    const stage = BOARD_STAGES[index];
    const isResizing = Math.abs(layoutMeasurement.width - width) > 1;
    if (!stage || isResizing || index === visibleIndex.current) return;
    visibleIndex.current = index;
    onSelect(stage);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      scrollEnabled={isScrollEnabled}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={(event) => selectVisiblePage(event.nativeEvent)}
      onContentSizeChange={restoreOffset}
      className="flex-1"
    >
      {BOARD_STAGES.map((stage, index) => (
        <View key={stage} className="h-full" style={{ width }}>
          <DeferredPage isSelected={index === selectedIndex}>
            {Math.abs(index - selectedIndex) <= 1 && renderPage(stage)}
          </DeferredPage>
        </View>
      ))}
    </ScrollView>
  );
}
