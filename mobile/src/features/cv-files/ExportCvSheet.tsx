import { CV_FILE_FORMATS, type CvFileFormat } from '@kerteriz/shared/cv-files';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionError } from '../../components/ActionError';
import { OnlineButton } from '../../components/OnlineButton';
import { OptionCard, Sheet } from '../../components/ui';
import { useCvExport } from './queries';

const FORMAT_ICONS = { pdf: FileText, docx: FilePen };

interface ExportCvSheetProps {
  cvVersionId: string;
  isOpen: boolean;
  onClose: () => void;
}

function ExportForm({ cvVersionId, onClose }: Omit<ExportCvSheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation('cvFiles');
  const [selectedFormat, setSelectedFormat] = useState<CvFileFormat>('pdf');
  const action = useCvExport(cvVersionId, onClose);
  const exportCv = (): void => action.run(selectedFormat);
  return (
    <>
      <View role="radiogroup" aria-label={t('export.format')} className="gap-2">
        {CV_FILE_FORMATS.map((format) => (
          <OptionCard
            key={format}
            icon={FORMAT_ICONS[format]}
            title={t(`export.${format}.title`)}
            subtitle={t(`export.${format}.subtitle`)}
            isSelected={format === selectedFormat}
            onPress={() => setSelectedFormat(format)}
          />
        ))}
      </View>
      <ActionError action={{ ...action, retry: exportCv }} />
      <OnlineButton
        label={t(`export.${selectedFormat}.share`)}
        icon={Share}
        isLoading={action.isPending}
        onPress={exportCv}
      />
    </>
  );
}

export function ExportCvSheet({ cvVersionId, isOpen, onClose }: ExportCvSheetProps): ReactElement {
  const { t } = useTranslation('cvFiles');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('export.title')} message={t('export.message')}>
      <ExportForm cvVersionId={cvVersionId} onClose={onClose} />
    </Sheet>
  );
}
