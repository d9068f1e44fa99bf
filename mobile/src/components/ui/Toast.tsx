import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider as GluestackToastProvider } from '@gluestack-ui/toast';
import { createContext, Fragment, use, useCallback, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_INSET, SHADOWS } from '../../theme';
import { AnimatedItem } from './AnimatedItem';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;

interface ToastAction {
  label: string;
  onPress: () => void;
}

type ShowToast = (message: string, action?: ToastAction) => void;

const useGluestackToast = createToastHook(AnimatedItem, Fragment);
const ShowToastContext = createContext<ShowToast | null>(null);

function ToastCapsule({
  message,
  action,
  onClose,
}: {
  message: string;
  action?: ToastAction;
  onClose: () => void;
}): ReactElement {
  const { top } = useSafeAreaInsets();
  // It spans the header, so that no half-covered title or button shows beside it. A tap dismisses it.
  const width = useWindowDimensions().width - 2 * PAGE_INSET;
  // The library wraps each toast in a SafeAreaView, which applies no inset on Android.
  const marginTop = 8 + (Platform.OS === 'android' ? top : 0);
  return (
    <View
      role="status"
      className="flex-row items-center gap-3 rounded-hero bg-foreground px-5"
      style={{ width, marginTop, boxShadow: SHADOWS.floating }}
    >
      <Pressable accessible={false} className="min-h-12 flex-1 justify-center py-3" onPress={onClose}>
        <Text variant="small" weight="medium" color="inverse" className={action ? '' : 'text-center'}>
          {message}
        </Text>
      </Pressable>
      {action && (
        <ScalePressable
          className="min-h-11 min-w-11 justify-center"
          onPress={() => {
            onClose();
            action.onPress();
          }}
        >
          <Text variant="small" weight="semibold" color="primary">
            {action.label}
          </Text>
        </ScalePressable>
      )}
    </View>
  );
}

/** Gives callers a stable function, so that showing a toast does not render them again. */
function ToastBridge({ children }: { children: ReactNode }): ReactElement {
  const { show, closeAll } = useGluestackToast();
  const showToast = useCallback<ShowToast>(
    (message, action) => {
      closeAll();
      AccessibilityInfo.announceForAccessibility(message);
      show({
        placement: 'top',
        duration: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
        render: () => <ToastCapsule message={message} action={action} onClose={closeAll} />,
      });
    },
    [show, closeAll],
  );
  return <ShowToastContext value={showToast}>{children}</ShowToastContext>;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <OverlayProvider>
      <GluestackToastProvider>
        <ToastBridge>{children}</ToastBridge>
      </GluestackToastProvider>
    </OverlayProvider>
  );
}

export function useToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}
