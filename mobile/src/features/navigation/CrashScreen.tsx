import { onlineManager } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button, EmptyState } from '../../components/ui';
import { useServices } from '../../services/services';
import { clearStoredQueries } from '../../services/storage/clearStoredQueries';

/** The root error boundary. It renders outside RootLayout's providers, and a restart opens Home. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { crashReporter } = services;
  useEffect(() => void hideAsync(), []);
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);

  async function restartApp(): Promise<void> {
    // A cached response that cannot be drawn would crash every restart before its refetch. Offline, it has no replacement.
    if (onlineManager.isOnline()) await clearStoredQueries(services).catch(crashReporter.reportError);
    await retry();
  }

  return (
    <ScrollView className="bg-background" contentContainerClassName="grow px-5 py-16">
      <EmptyState icon={TriangleAlert} tone="warning" title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('crash.restart')} onPress={restartApp} />
      </EmptyState>
    </ScrollView>
  );
}
