import { useEffect } from 'react';
import { setAppLanguage } from '../../locales';
import { useServices } from '../../services/services';
import { useSettings } from './queries';

/** Applies the account's language and crash report choice to the running app. */
export function SettingsEffects(): null {
  const { crashReporter } = useServices();
  const { language, isCrashReportingEnabled } = useSettings();
  useEffect(() => setAppLanguage(language), [language]);
  useEffect(() => crashReporter.setEnabled(isCrashReportingEnabled), [crashReporter, isCrashReportingEnabled]);
  return null;
}
