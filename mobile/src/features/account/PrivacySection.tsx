import { router } from 'expo-router';
import Bug from 'lucide-react-native/icons/bug';
import Download from 'lucide-react-native/icons/download';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '../../components/ActionError';
import { OnlineRow } from '../../components/OnlineRow';
import { ListGroup, ListRow, Section, SwitchRow } from '../../components/ui';
import { useExportData, useSettings, useUpdateSettings } from './queries';

export function PrivacySection(): ReactElement {
  const { t } = useTranslation('account');
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const dataExport = useExportData();
  return (
    <Section title={t('settings.privacySection')}>
      <ListGroup>
        <SwitchRow
          icon={Bug}
          title={t('settings.crashReports')}
          subtitle={t('settings.crashReportsHint')}
          isOn={settings.isCrashReportingEnabled}
          onChange={(isCrashReportingEnabled) => updateSettings({ isCrashReportingEnabled })}
        />
        <ListRow icon={ShieldCheck} title={t('legal.privacy')} onPress={() => router.push('/legal/privacy')} />
        <ListRow icon={ScrollText} title={t('legal.terms')} onPress={() => router.push('/legal/terms')} />
        <OnlineRow
          icon={Download}
          title={t('export.title')}
          subtitle={t('export.hint')}
          isLoading={dataExport.isPending}
          onPress={dataExport.run}
        />
      </ListGroup>
      <ActionError action={dataExport} />
    </Section>
  );
}
