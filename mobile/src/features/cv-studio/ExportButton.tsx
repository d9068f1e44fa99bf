import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui';
import { ExportCvSheet } from '../cv-files/ExportCvSheet';

export function ExportButton({ cvVersionId }: { cvVersionId: string }): ReactElement {
  const { t } = useTranslation('cvStudio');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Share} label={t('export')} onPress={() => setIsOpen(true)} />
      <ExportCvSheet cvVersionId={cvVersionId} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
