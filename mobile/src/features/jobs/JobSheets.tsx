import type { Job } from '@kerteriz/shared/jobs';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../components/navigateBack';
import { MenuSheet, Sheet, type SheetProps } from '../../components/ui';
import { DeleteJobSheet } from '../tracker/DeleteJobSheet';
import { EditJobForm } from './EditJobForm';

export type JobSheetName = 'menu' | 'edit' | 'delete';

interface JobSheetsProps {
  job: Job;
  openSheet: JobSheetName | null;
  setOpenSheet: Dispatch<SetStateAction<JobSheetName | null>>;
}

export function JobSheets({ job, openSheet, setOpenSheet }: JobSheetsProps): ReactElement {
  const { t } = useTranslation('jobs');
  const getSheetProps = (name: JobSheetName): Pick<SheetProps, 'isOpen' | 'onClose'> => ({
    isOpen: openSheet === name,
    onClose: () => setOpenSheet((current) => (current === name ? null : current)),
  });
  return (
    <>
      <MenuSheet
        {...getSheetProps('menu')}
        title={job.role || t('untitledRole')}
        items={[
          { title: t('detail.edit'), icon: Pencil, onPress: () => setOpenSheet('edit') },
          { title: t('detail.delete'), icon: Trash, isDestructive: true, onPress: () => setOpenSheet('delete') },
        ]}
      />
      <Sheet {...getSheetProps('edit')} title={t('detail.edit')}>
        <EditJobForm job={job} onSaved={() => setOpenSheet(null)} />
      </Sheet>
      <DeleteJobSheet {...getSheetProps('delete')} job={job} onDeleted={navigateBack} />
    </>
  );
}
