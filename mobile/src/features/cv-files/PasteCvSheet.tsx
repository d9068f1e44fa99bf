import { pastedCvSchema } from '@kerteriz/shared/cv-files';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../components/forms';
import { CoachButton } from '../../components/OnlineButton';
import { Sheet, TextField } from '../../components/ui';
import { useOnlineAction } from '../../services/api/useOnlineAction';
import { ImportError } from './ImportError';
import { importCv, type ImportedCv } from './queries';

interface PasteCvSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onImported: (cv: ImportedCv) => void;
}

export function PasteCvSheet({ isOpen, onClose, onImported }: PasteCvSheetProps): ReactElement {
  const { t } = useTranslation('cvFiles');
  // The form has no stored draft, because the text can still hold a national ID. It survives closing the sheet.
  const form = useSchemaForm(pastedCvSchema, { text: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'text' });
  const action = useOnlineAction(importCv, (cv) => {
    form.reset();
    onImported(cv);
  });
  const submitForm = form.handleSubmit((body) => action.run(body));
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('paste.title')} message={t('paste.message')}>
      <TextField
        label={t('paste.label')}
        placeholder={t('paste.placeholder')}
        multiline
        height={180}
        autoCorrect={false}
        defaultValue={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
      />
      <ImportError action={{ ...action, retry: submitForm }} />
      <CoachButton label={t('paste.submit')} isLoading={action.isPending} onPress={submitForm} />
    </Sheet>
  );
}
