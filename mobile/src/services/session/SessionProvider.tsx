import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { createQueryClient } from '../api/queryClient';
import { monitorConnectivity } from '../connectivity';
import { useServices } from '../services';
import { createSessionStore, type SessionState } from './sessionStore';

const SessionContext = createContext<StoreApi<SessionState> | null>(null);

/** Restores the stored session, and gives signed-out screens a query client that is not persisted. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [store] = useState(() => createSessionStore(services));
  const [publicQueryClient] = useState(() => createQueryClient(store.getState().publicApi));
  const [restoreError, setRestoreError] = useState<Error>();

  useEffect(() => monitorConnectivity(services.apiUrl), [services]);
  useEffect(() => {
    store.getState().restoreSession().catch(setRestoreError);
    return () => void store.getState().account?.close();
  }, [store]);

  // Storage that cannot be read now may hold unsynced edits, so the error boundary offers a retry and wipes nothing.
  if (restoreError) throw restoreError;
  return (
    <SessionContext value={store}>
      <QueryClientProvider client={publicQueryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSession<Selection>(selector: (session: SessionState) => Selection): Selection {
  const store = use(SessionContext);
  if (!store) throw new Error('useSession requires a SessionProvider');
  return useStore(store, selector);
}
