import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui';
import { useIsReadOnly } from '../../services/api/accountQueries';
import { DeleteSessionSheet } from './DeleteSessionSheet';

export function DeleteSessionButton({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation('interview');
  const isReadOnly = useIsReadOnly();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        label={t('deletion.action')}
        isDisabled={isReadOnly}
        onPress={() => setIsSheetOpen(true)}
      />
      <DeleteSessionSheet sessionId={sessionId} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
