import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  memo,
  use,
  useCallback,
  useState,
  type ComponentProps,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore, type StoreApi } from 'zustand';
import { MOTION } from '../../theme';
import { useBottomMargin } from './insets';
import { SheetScrollView } from './SheetScrollView';
import { SheetStateContext, type SheetState } from './sheetState';
import { useFocusedInputScroll } from './useFocusedInputScroll';

interface SheetFrameProps {
  store: StoreApi<SheetState>;
  modalRef: RefObject<BottomSheetModal | null>;
  onDismiss: () => void;
}

function StateProvider({ store, children }: PropsWithChildren<Pick<SheetFrameProps, 'store'>>): ReactElement {
  return <SheetStateContext value={useStore(store)}>{children}</SheetStateContext>;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement | null {
  const { t } = useTranslation();
  if (use(SheetStateContext).isPreloaded) return null;
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('actions.close')}
      accessibilityHint=""
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View className="rounded-t-sheet bg-background" style={style} />;
}

function Handle(): ReactElement {
  return <View className="mb-4 mt-2.5 h-[5px] w-9 self-center rounded-full bg-border-strong" />;
}

function Dialog(props: ComponentProps<typeof View>): ReactElement {
  const { isPreloaded, title, content } = use(SheetStateContext);
  const paddingBottom = useBottomMargin() + 4;
  return (
    <View
      role="dialog"
      aria-modal={!isPreloaded}
      aria-hidden={isPreloaded}
      aria-label={title}
      className={`gap-4 px-5 ${isPreloaded ? 'invisible' : ''}`}
      style={{ paddingBottom }}
      {...props}
    >
      {content}
    </View>
  );
}

/**
 * The library's sheet. It is memoized and takes its state from `store`, because new props would reach the portal one
 * task later and configure every gesture again.
 */
export const SheetFrame = memo(function SheetFrame({ store, modalRef, onDismiss }: SheetFrameProps): ReactElement {
  // The library reads a shared value during render when `topInset` changes, so it is fixed per presentation.
  const [topInset] = useState(useSafeAreaInsets().top + 8);
  // The library ignores a move to position 0 after a window resize, so a full sheet stays 1 point short of it.
  const maxHeight = useWindowDimensions().height - topInset - 1;
  const { scrollRef, contentRef, storeContentHeight, scrollToFocusedInput } = useFocusedInputScroll();
  const renderContainer = useCallback(
    ({ children }: PropsWithChildren) => <StateProvider store={store}>{children}</StateProvider>,
    [store],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={topInset}
      maxDynamicContentSize={maxHeight}
      animationConfigs={MOTION.sheet}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      containerComponent={renderContainer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={onDismiss}
    >
      <SheetScrollView
        ref={scrollRef}
        contentRef={contentRef}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToFocusedInput}
      >
        <Dialog
          ref={contentRef}
          onLayout={storeContentHeight}
          onAccessibilityEscape={() => modalRef.current?.dismiss()}
        />
      </SheetScrollView>
    </BottomSheetModal>
  );
});
