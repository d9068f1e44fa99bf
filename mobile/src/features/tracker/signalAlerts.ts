import type { Signal } from '@kerteriz/shared/signals';
import { useMemo } from 'react';
import { useSignalAlerts } from '../signals/queries';

/** Returns the recent employment risks at the application's company, newest first. */
export function useApplicationAlerts(applicationId: string): Signal[] {
  return useSignalAlerts().filter((signal) => signal.applicationIds.includes(applicationId));
}

/** Returns the ids of the applications whose company has a recent employment risk. */
export function useAlertedApplicationIds(): Set<string> {
  const alerts = useSignalAlerts();
  return useMemo(() => new Set(alerts.flatMap((signal) => signal.applicationIds)), [alerts]);
}
