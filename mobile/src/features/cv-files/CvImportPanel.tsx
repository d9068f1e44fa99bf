import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ListGroup, ListRow, playHaptic, Text, useToast } from '../../components/ui';
import { useActiveCv } from '../cv-studio/queries';
import { FilePickerCard } from './FilePickerCard';
import { ImportError } from './ImportError';
import { PasteCvSheet } from './PasteCvSheet';
import type { ImportedCv } from './queries';
import { RemovedDataSheet } from './RemovedDataSheet';
import { UploadCard } from './UploadCard';
import { useCvUpload } from './useCvUpload';

/** The ways to bring in a CV. `onImported` runs once the user has seen what the import removed. */
export function CvImportPanel({ onImported }: { onImported: (cv: ImportedCv) => void }): ReactElement {
  const { t } = useTranslation('cvFiles');
  const showToast = useToast();
  const hasCv = Boolean(useActiveCv().data);
  const [isPasting, setIsPasting] = useState(false);
  const [redactedCv, setRedactedCv] = useState<ImportedCv | null>(null);

  const finishImport = (cv: ImportedCv): void => {
    playHaptic('accept');
    setIsPasting(false);
    if (cv.removedData.length > 0) setRedactedCv(cv);
    else onImported(cv);
  };
  const closeNotice = (): void => {
    setRedactedCv(null);
    if (redactedCv) onImported(redactedCv);
  };
  const upload = useCvUpload(finishImport);
  const startPasting = (): void => {
    upload.cancelUpload();
    upload.reset();
    setIsPasting(true);
  };

  return (
    <View className="gap-4">
      <ImportError action={upload} onPaste={startPasting} />
      {upload.isPending && upload.file ? (
        <UploadCard file={upload.file} sentFraction={upload.sentFraction} onCancel={upload.cancelUpload} />
      ) : (
        <FilePickerCard onPick={() => upload.pickAndUpload().catch(() => showToast(t('panel.pickerFailed')))} />
      )}
      <ListGroup>
        <ListRow icon={ClipboardPaste} title={t('panel.paste')} onPress={startPasting} />
        <ListRow
          icon={PenLine}
          title={t(hasCv ? 'panel.rebuild' : 'panel.build')}
          onPress={() => router.push('/cv-builder')}
        />
      </ListGroup>
      <View className="flex-row gap-2">
        <Icon icon={ShieldCheck} color="secondary" />
        <Text variant="small" color="secondary" className="flex-1">
          {t('panel.privacy')}
        </Text>
      </View>
      <PasteCvSheet isOpen={isPasting} onClose={() => setIsPasting(false)} onImported={finishImport} />
      <RemovedDataSheet kinds={redactedCv?.removedData ?? []} onClose={closeNotice} />
    </View>
  );
}
