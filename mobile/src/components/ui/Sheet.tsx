import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION } from '../../theme';
import { useBottomMargin } from './insets';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { useFocusedInputScroll } from './useFocusedInputScroll';
import { useIsPreloaded } from './useIsPreloaded';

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
  /** Renders the closed sheet while its screen is idle, hidden and with no effects, so that it opens sooner. */
  shouldPreload?: boolean;
  children: ReactNode;
}

interface SheetModalProps extends SheetProps {
  isPreloaded: boolean;
  onDismiss: () => void;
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

function SheetModal(props: SheetModalProps): ReactElement {
  const { isOpen, isPreloaded, title, isTitleHidden, message, children, onDismiss } = props;
  const modalRef = useRef<BottomSheetModal>(null);
  // The library reads a shared value during render when `topInset` changes, so it is fixed per presentation.
  const [topInset] = useState(useSafeAreaInsets().top + 8);
  // The library ignores a move to position 0 after a window resize, so a full sheet stays 1 point short of it.
  const maxHeight = useWindowDimensions().height - topInset - 1;
  const paddingBottom = useBottomMargin() + 4;
  const { scrollRef, contentRef, storeContentHeight, scrollToFocusedInput } = useFocusedInputScroll();

  // The library leaves a sheet that unmounts before its first animation in the portal, unless it was dismissed.
  const dismissIfPreloaded = useEffectEvent((modal: BottomSheetModal | null) => {
    if (isPreloaded) modal?.dismiss();
  });
  useEffect(() => {
    const modal = modalRef.current;
    modal?.present();
    return () => dismissIfPreloaded(modal);
  }, []);

  useEffect(() => {
    if (isPreloaded) return;
    Keyboard.dismiss();
    if (!isOpen) return modalRef.current?.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, isPreloaded]);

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
      backdropComponent={isPreloaded ? undefined : Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={isPreloaded ? undefined : onDismiss}
    >
      <SheetScrollView
        ref={scrollRef}
        contentRef={contentRef}
        isPreloaded={isPreloaded}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToFocusedInput}
      >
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
      </SheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet that fits its content. Children mount anew for each opening, and keep their last props while the
 * sheet closes. They render in a portal, so they see the account's providers but not the screen's.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const [presentation, setPresentation] = useState({ key: 0, isOpen: false, isVisible: false });
  const lastOpenProps = useRef(props);
  const lastRender = useRef({ props, key: presentation.key });
  useEffect(() => {
    lastRender.current = { props, key: presentation.key };
    if (props.isOpen) lastOpenProps.current = props;
  });

  // The portal is above the navigator, so the sheet would cover the screen that a link or a notification opens.
  const isScreenFocused = use(IsScreenFocusedContext);
  useEffect(() => {
    if (!isScreenFocused && lastRender.current.props.isOpen) lastRender.current.props.onClose();
  }, [isScreenFocused]);

  if (props.isOpen !== presentation.isOpen) {
    // An opening reuses the preloaded modal, but not one that is still closing.
    const key = presentation.isVisible ? presentation.key + 1 : presentation.key;
    setPresentation(props.isOpen ? { key, isOpen: true, isVisible: true } : { ...presentation, isOpen: false });
  }
  const isHidden = !presentation.isVisible;
  const isPreloaded = useIsPreloaded(Boolean(props.shouldPreload) && isScreenFocused && isHidden) && isHidden;
  if (isHidden && !isPreloaded) return null;

  const handleDismiss = (): void => {
    // A sheet that was reopened while it closed ignores the end of the earlier presentation.
    if (lastRender.current.key !== presentation.key) return;
    setPresentation((state) => ({ ...state, key: state.key + 1, isVisible: false }));
    if (lastRender.current.props.isOpen) lastRender.current.props.onClose();
  };
  const modalProps = props.isOpen || isPreloaded ? props : lastOpenProps.current;
  return (
    <SheetModal
      key={presentation.key}
      {...modalProps}
      isOpen={props.isOpen}
      isPreloaded={isPreloaded}
      onDismiss={handleDismiss}
    />
  );
}
