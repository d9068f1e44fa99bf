import { MAX_NOTES_LENGTH } from '@kerteriz/shared/tracker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms';
import { Button } from '../../../components/ui';
import { notesFormSchema } from '../formSchemas';
import { useEditForm, type EditorProps } from './useEditForm';

export function NotesEditor(props: EditorProps): ReactElement {
  const { t } = useTranslation(['tracker', 'common']);
  const { form, saveChanges } = useEditForm(props, notesFormSchema, { notes: props.application.notes });
  return (
    <>
      <FormTextField
        control={form.control}
        name="notes"
        label={t('notes.title')}
        isLabelHidden
        placeholder={t('notes.placeholder')}
        multiline
        height={160}
        characterLimit={MAX_NOTES_LENGTH}
      />
      <Button label={t('common:actions.save')} onPress={saveChanges} />
    </>
  );
}
