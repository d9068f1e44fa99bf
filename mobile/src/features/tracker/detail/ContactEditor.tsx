import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms';
import { Button } from '../../../components/ui';
import { useOpenLink } from '../../../components/useOpenLink';
import { contactFormSchema } from '../formSchemas';
import { useEditForm, type EditorProps } from './useEditForm';

export function ContactEditor(props: EditorProps): ReactElement {
  const { t } = useTranslation(['tracker', 'common']);
  const openLink = useOpenLink();
  const { contactName, contactEmail, contactPhone } = props.application;
  const { form, saveChanges } = useEditForm(props, contactFormSchema, {
    contactName: contactName ?? '',
    contactEmail: contactEmail ?? '',
    contactPhone: contactPhone ?? '',
  });
  // The first run of digits leaves out an extension, as in "0212 555 01 23 dahili 114".
  const dialledNumber = contactPhone?.replace(/[\s().-]/g, '').match(/\+?\d{7,}/)?.[0];
  return (
    <>
      <FormTextField control={form.control} name="contactName" label={t('contact.name')} autoCapitalize="words" />
      <FormTextField
        control={form.control}
        name="contactEmail"
        label={t('contact.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField control={form.control} name="contactPhone" label={t('contact.phone')} inputMode="tel" />
      <Button label={t('common:actions.save')} onPress={saveChanges} />
      {dialledNumber !== undefined && (
        <Button
          label={t('contact.call')}
          icon={Phone}
          variant="secondary"
          size="small"
          onPress={() => openLink(`tel:${dialledNumber}`)}
        />
      )}
    </>
  );
}
