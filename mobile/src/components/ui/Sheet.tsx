import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { createStore } from 'zustand';
import { SheetFrame } from './SheetFrame';
import type { SheetState } from './sheetState';
import { Text } from './Text';
import { useIsPreloaded } from './useIsPreloaded';
import { useLatestCallback } from './useLatestCallback';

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
  /** Mounts the closed sheet, hidden, while its screen is focused. The effects of `children` then run early. */
  shouldPreload?: boolean;
  children: ReactNode;
}

interface SheetModalProps extends SheetProps {
  isPreloaded: boolean;
  onDismiss: () => void;
}

function SheetContent({ title, isTitleHidden, message, children }: SheetProps): ReactElement {
  return (
    <>
      {!isTitleHidden && (
        <View className="gap-1">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text color="secondary">{message}</Text> : null}
        </View>
      )}
      <IsInSheetContext value>{children}</IsInSheetContext>
    </>
  );
}

function SheetModal({ isPreloaded, onDismiss, ...props }: SheetModalProps): ReactElement {
  const { isOpen, title } = props;
  const modalRef = useRef<BottomSheetModal>(null);
  const state: SheetState = { isPreloaded, title, content: <SheetContent {...props} /> };
  const [store] = useState(() => createStore(() => state));
  useLayoutEffect(() => store.setState(state));
  const handleDismiss = useLatestCallback(() => {
    if (!isPreloaded) onDismiss();
  });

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

  return <SheetFrame store={store} modalRef={modalRef} onDismiss={handleDismiss} />;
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
