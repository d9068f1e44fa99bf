import type { RemovedDataKind } from '@kerteriz/shared/cv-files';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup, ListRow, Sheet } from '../../components/ui';

/** Tells the user what the import left out. It is open while `kinds` is not empty. */
export function RemovedDataSheet({ kinds, onClose }: { kinds: RemovedDataKind[]; onClose: () => void }): ReactElement {
  const { t } = useTranslation('cvFiles');
  return (
    <Sheet isOpen={kinds.length > 0} onClose={onClose} title={t('removed.title')} message={t('removed.message')}>
      <ListGroup>
        {kinds.map((kind) => (
          <ListRow key={kind} icon={ShieldCheck} iconTone="success" title={t(`removed.kinds.${kind}`)} />
        ))}
      </ListGroup>
      <Button label={t('removed.confirm')} onPress={onClose} />
    </Sheet>
  );
}
