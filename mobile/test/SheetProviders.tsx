import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import '../src/locales';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** The `wrapper` for rendering a sheet without the app's routes. */
export function SheetProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <GestureHandlerRootView>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </GestureHandlerRootView>
    </SafeAreaInsetsContext>
  );
}
