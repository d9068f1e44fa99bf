import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION } from '../../theme';
import { useBottomMargin } from './insets';
import { Text } from './Text';
import { useFocusedInputScroll } from './useFocusedInputScroll';

/** True inside a sheet, whose text inputs must report focus to it. */
export const IsInSheetContext = createContext(false);

/** False once another screen covers the sheet's own. */
export const IsScreenFocusedContext = createContext(true);

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user closes the sheet: by dragging, the backdrop, Android back or leaving its screen. */
  onClose: () => void;
  title: string;
  /** The title then only names the sheet for screen readers. */
  isTitleHidden?: boolean;
  message?: string;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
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

function PresentedSheet(props: SheetProps & { onDismiss: () => void }): ReactElement {
  const { isOpen, title, isTitleHidden, message, children, onDismiss } = props;
  const modalRef = useRef<BottomSheetModal>(null);
  // The library reads a shared value during render when `topInset` changes, so it is fixed per presentation.
  const [topInset] = useState(useSafeAreaInsets().top + 8);
  // The library ignores a move to position 0 after a window resize, so a full sheet stays 1 point short of it.
  const maxHeight = useWindowDimensions().height - topInset - 1;
  const paddingBottom = useBottomMargin() + 4;
  const { scrollRef, contentRef, storeContentHeight, scrollToFocusedInput } = useFocusedInputScroll();

  useEffect(() => {
    Keyboard.dismiss();
    if (!isOpen) return modalRef.current?.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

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
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={onDismiss}
    >
      <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" onLayout={scrollToFocusedInput}>
        <View
          ref={contentRef}
          onLayout={storeContentHeight}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={() => modalRef.current?.dismiss()}
          className="gap-4 px-5"
          style={{ paddingBottom }}
        >
          {!isTitleHidden && (
            <View className="gap-1">
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message ? <Text color="secondary">{message}</Text> : null}
            </View>
          )}
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet that fits its content. Children mount on each opening, and keep their last props while the sheet
 * closes. They render in a portal, so they see the account's providers but not the screen's.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const [presentation, setPresentation] = useState({ key: 0, isOpen: false, isMounted: false });
  const lastOpenProps = useRef(props);
  const current = useRef({ props, key: presentation.key });
  useEffect(() => {
    current.current = { props, key: presentation.key };
    if (props.isOpen) lastOpenProps.current = props;
  });

  // The portal is above the navigator, so the sheet would cover the screen that a link or a notification opens.
  const isScreenFocused = use(IsScreenFocusedContext);
  useEffect(() => {
    if (!isScreenFocused && current.current.props.isOpen) current.current.props.onClose();
  }, [isScreenFocused]);

  if (props.isOpen !== presentation.isOpen) {
    setPresentation(
      props.isOpen ? { key: presentation.key + 1, isOpen: true, isMounted: true } : { ...presentation, isOpen: false },
    );
  }
  if (!presentation.isMounted) return null;

  const handleDismiss = (): void => {
    // A sheet that was reopened while it closed ignores the end of the earlier presentation.
    if (current.current.key !== presentation.key) return;
    setPresentation((state) => ({ ...state, isMounted: false }));
    if (current.current.props.isOpen) current.current.props.onClose();
  };
  const visibleProps = props.isOpen ? props : lastOpenProps.current;
  return <PresentedSheet key={presentation.key} {...visibleProps} isOpen={props.isOpen} onDismiss={handleDismiss} />;
}
