import { cvTitleSchema, cvVersionEntity, MAX_CV_TITLE_LENGTH, type CvVersion } from '@kerteriz/shared/cv-studio';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField, useSchemaForm } from '../../../components/forms';
import { Button, Sheet } from '../../../components/ui';
import { useSaveChanges } from '../../../services/sync/useSaveChanges';

const renameSchema = z.object({ title: cvTitleSchema });

interface RenameFormProps {
  version: CvVersion;
  onClose: () => void;
}

function RenameForm({ version, onClose }: RenameFormProps): ReactElement {
  const { t } = useTranslation(['cvStudio', 'common']);
  const saveChanges = useSaveChanges(cvVersionEntity, version);
  const form = useSchemaForm(renameSchema, { title: version.title }, `cvTitle:${version.id}`);
  const saveTitle = form.handleSubmit((fields) => {
    if (!saveChanges(fields)) return;
    form.clearDraft();
    onClose();
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="title"
        label={t('versions.name')}
        characterLimit={MAX_CV_TITLE_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => saveTitle()}
      />
      <Button label={t('common:actions.save')} onPress={saveTitle} />
    </>
  );
}

export function RenameSheet({ isOpen, ...formProps }: RenameFormProps & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation('cvStudio');
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={t('versions.rename')}>
      <RenameForm {...formProps} />
    </Sheet>
  );
}
