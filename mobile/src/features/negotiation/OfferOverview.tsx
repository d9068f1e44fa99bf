import { offerEntity, type OfferDetail } from '@kerteriz/shared/negotiation';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../components/navigateBack';
import { Button, CoachNote, Section, Text } from '../../components/ui';
import { useRecordWriter } from '../../services/sync/useRecordWriter';
import { BatnaCard } from './BatnaCard';
import { MonthlyNetCard } from './MonthlyNetCard';
import { OfferSummary } from './OfferSummary';
import { PackageCard } from './PackageCard';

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
  const { t } = useTranslation('negotiation');
  const writer = useRecordWriter(offerEntity);
  const deleteOffer = (): void => {
    if (writer.deleteRecord(offer, t(`deletion.${offer.kind}.done`))) navigateBack();
  };
  return (
    <Button
      label={t(`deletion.${offer.kind}.action`)}
      icon={Trash}
      variant="ghost"
      size="small"
      className="self-center"
      onPress={deleteOffer}
    />
  );
}

export function OfferOverview({ offer }: { offer: OfferDetail }): ReactElement {
  return (
    <>
      <OfferSummary offer={offer} />
      <BatnaCard offer={offer} />
      <MonthlyNetCard offer={offer} />
      <PackageCard offer={offer} />
      <AdviceAndNotes offer={offer} />
      <DeleteOfferButton offer={offer} />
    </>
  );
}
