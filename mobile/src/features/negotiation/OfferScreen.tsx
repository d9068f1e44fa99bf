import { formatCallScript, offerEntity, type OfferDetail } from '@kerteriz/shared/negotiation';
import { router, useLocalSearchParams } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyButton } from '../../components/CopyButton';
import { navigateBack } from '../../components/navigateBack';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Button, CoachNote, IconButton, InlineAlert, Section, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { usePendingMutations } from '../../services/sync/useRecords';
import { useRecordWriter } from '../../services/sync/useRecordWriter';
import { BatnaCard } from './BatnaCard';
import { MonthlyNetCard } from './MonthlyNetCard';
import { OfferSummary } from './OfferSummary';
import { PackageCard } from './PackageCard';
import { useOfferDetail } from './queries';
import { ScriptSection, type ScriptSelection } from './ScriptSection';

function getScriptText(offer: OfferDetail, { channel, language }: ScriptSelection): string {
  const scripts = offer.scriptsByLanguage[language];
  return channel === 'email' ? scripts.email : formatCallScript(scripts);
}

function AdviceAndNotes({ offer }: { offer: OfferDetail }): ReactElement {
  const { t } = useTranslation('negotiation');
  const notes = [offer.benefits, offer.alternatives].filter(Boolean).join('\n');
  return (
    <>
      {offer.batna.advice.length > 0 && (
        <Section title={t('batna.advice')}>
          {offer.batna.advice.map((text, index) => (
            <CoachNote key={text} text={text} isMuted={index > 0} />
          ))}
        </Section>
      )}
      {notes !== '' && (
        <Section title={t('batna.notes')}>
          <Text color="secondary">{notes}</Text>
        </Section>
      )}
    </>
  );
}

function DeleteOfferButton({ offer }: { offer: OfferDetail }): ReactElement {
  const { t } = useTranslation(['negotiation', 'common']);
  const writer = useRecordWriter(offerEntity);
  const deleteOffer = (): void => {
    if (writer.deleteRecord(offer, t('deleted'))) navigateBack();
  };
  return <Button label={t('common:actions.delete')} icon={Trash} variant="danger" size="small" onPress={deleteOffer} />;
}

export function OfferScreen(): ReactElement {
  const { t } = useTranslation(['negotiation', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOfferDetail(id);
  const hasPendingEdit = usePendingMutations(offerEntity).some(({ recordId }) => recordId === id);
  const [selection, setSelection] = useState<ScriptSelection>({ channel: 'email', language: useLanguage() });
  return (
    <Screen
      title={t(query.data?.kind === 'raise' ? 'raiseTitle' : 'title')}
      headerActions={
        query.data && (
          <IconButton
            icon={Pencil}
            label={t('common:actions.edit')}
            onPress={() => router.push(`/negotiation/${id}/edit`)}
          />
        )
      }
      footer={
        query.data && (
          <CopyButton
            text={getScriptText(query.data, selection)}
            label={t(`scripts.copy.${selection.channel}`)}
            variant="primary"
            size="large"
          />
        )
      }
    >
      <QueryView query={query}>
        {(offer) => (
          <>
            {hasPendingEdit && <InlineAlert icon={CloudUpload} tone="info" title={t('pendingEdit')} />}
            <OfferSummary offer={offer} />
            <BatnaCard offer={offer} />
            <MonthlyNetCard offer={offer} />
            <PackageCard offer={offer} />
            <AdviceAndNotes offer={offer} />
            <ScriptSection offer={offer} selection={selection} onChange={setSelection} />
            <DeleteOfferButton offer={offer} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
