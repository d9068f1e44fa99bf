import { createContext, type ReactNode } from 'react';

/** The part of a mounted sheet that can change. */
export interface SheetState {
  /** Keeps the sheet below the screen, with `content` hidden and no backdrop. */
  isPreloaded: boolean;
  /** Names the sheet for screen readers. */
  title: string;
  content: ReactNode;
}

export const SheetStateContext = createContext<SheetState>({ isPreloaded: false, title: '', content: null });
