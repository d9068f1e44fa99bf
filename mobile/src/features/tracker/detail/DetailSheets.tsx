import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { Application } from '@kerteriz/shared/tracker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, Sheet } from '../../../components/ui';
import { StagePickerSheet } from '../StagePickerSheet';
import { ContactEditor } from './ContactEditor';
import { EmailDraftEditor } from './EmailDraftEditor';
import type { DraftKind } from './emailDrafts';
import { EventEditor } from './EventEditor';
import { JobEditor } from './JobEditor';
import { NotesEditor } from './NotesEditor';
import { SentCvEditor } from './SentCvEditor';

const EDITORS = [
  { name: 'job', titleKey: 'common:actions.edit', Editor: JobEditor },
  { name: 'event', titleKey: 'event.title', Editor: EventEditor },
  { name: 'contact', titleKey: 'contact.title', Editor: ContactEditor },
  { name: 'cv', titleKey: 'cv.title', Editor: SentCvEditor },
  { name: 'notes', titleKey: 'notes.title', Editor: NotesEditor },
] as const;

export type SheetName = (typeof EDITORS)[number]['name'] | 'menu' | 'stage' | 'draft';

export interface DetailSectionProps {
  application: Application;
  /** Null closes the open sheet. */
  onOpenSheet: (name: SheetName | null) => void;
}

interface DetailSheetsProps extends DetailSectionProps {
  openSheet: SheetName | null;
  draftKind: DraftKind | undefined;
  onDelete: () => void;
}

export function DetailSheets({
  application,
  openSheet,
  draftKind,
  onOpenSheet,
  onDelete,
}: DetailSheetsProps): ReactElement {
  const { t } = useTranslation(['tracker', 'common']);
  const closeSheet = (): void => onOpenSheet(null);
  return (
    <>
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={application.company || t('unknownCompany')}
        items={[
          { title: t('common:actions.edit'), icon: Pencil, onPress: () => onOpenSheet('job') },
          { title: t('detail.delete'), icon: Trash, isDestructive: true, onPress: onDelete },
        ]}
      />
      <StagePickerSheet application={openSheet === 'stage' ? application : null} onClose={closeSheet} />
      {EDITORS.map(({ name, titleKey, Editor }) => (
        <Sheet key={name} isOpen={openSheet === name} onClose={closeSheet} title={t(titleKey)}>
          <Editor application={application} onClose={closeSheet} />
        </Sheet>
      ))}
      <Sheet isOpen={openSheet === 'draft'} onClose={closeSheet} title={t('draft.title')}>
        <EmailDraftEditor application={application} onClose={closeSheet} initialKind={draftKind} />
      </Sheet>
    </>
  );
}
