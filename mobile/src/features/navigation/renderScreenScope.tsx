import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { IsScreenFocusedContext } from '../../components/ui/Sheet';

function ScreenScope({ children }: { children: ReactNode }): ReactElement {
  return <IsScreenFocusedContext value={useIsFocused()}>{children}</IsScreenFocusedContext>;
}

/** A navigator's `screenLayout`. It passes each screen's focus to its sheets, which also render without a router. */
export function renderScreenScope({ children }: { children: ReactNode }): ReactElement {
  return <ScreenScope>{children}</ScreenScope>;
}
