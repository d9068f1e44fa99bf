import type { Application } from '@kerteriz/shared/tracker';
import { useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../../components/navigateBack';
import { QueryStatusScreen } from '../../../components/QueryStatusScreen';
import { Screen } from '../../../components/Screen';
import { IconButton } from '../../../components/ui';
import { useApplication, useApplicationWriter } from '../queries';
import { DetailRows } from './DetailRows';
import { DetailSheets, type SheetName } from './DetailSheets';
import { DetailSummary } from './DetailSummary';
import { draftKindSchema } from './emailDrafts';
import { NextStepButton } from './NextStepButton';
import { RelatedLinks } from './RelatedLinks';
import { StageHistory } from './StageHistory';

export function ApplicationScreen(): ReactElement {
  const { t } = useTranslation(['tracker', 'common']);
  const { id, draft } = useLocalSearchParams<{ id: string; draft?: string }>();
  const draftKind = draftKindSchema.safeParse(draft).data;
  const query = useApplication(id);
  const writer = useApplicationWriter();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(draftKind ? 'draft' : null);
  // Keeps the content on the screen while it slides away after a deletion.
  const [deletedApplication, setDeletedApplication] = useState<Application>();
  const application = query.data ?? deletedApplication;

  if (!application) return <QueryStatusScreen title={t('detail.title')} query={query} />;

  const deleteApplication = (): void => {
    if (!writer.deleteRecord(application, t('detail.deleted'))) return;
    setDeletedApplication(application);
    navigateBack();
  };
  const sectionProps = { application, onOpenSheet: setOpenSheet };
  return (
    <Screen
      title={application.company || t('unknownCompany')}
      headerActions={
        <IconButton icon={Ellipsis} label={t('common:actions.more')} onPress={() => setOpenSheet('menu')} />
      }
      footer={<NextStepButton {...sectionProps} />}
    >
      <DetailSummary {...sectionProps} />
      <DetailRows {...sectionProps} />
      <RelatedLinks application={application} />
      <StageHistory application={application} />
      <DetailSheets {...sectionProps} openSheet={openSheet} draftKind={draftKind} onDelete={deleteApplication} />
    </Screen>
  );
}
