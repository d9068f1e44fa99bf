import { formatPhoneNumber, INVALID_PHONE_ISSUE, settingsFieldsSchema } from '@kerteriz/shared/account';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField, useSchemaForm } from '../../components/forms';
import { Button, ListRow, Sheet } from '../../components/ui';
import { useSettings, useUpdateSettings } from './queries';

const phoneFormSchema = settingsFieldsSchema.pick({ phone: true });

function PhoneForm({ savedPhone, onSaved }: { savedPhone: string | null; onSaved: () => void }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const updateSettings = useUpdateSettings();
  const form = useSchemaForm(phoneFormSchema, { phone: savedPhone }, 'settings.phone');
  function savePhone(phone: string | null): void {
    if (!updateSettings({ phone })) return;
    form.clearDraft();
    onSaved();
  }
  return (
    <>
      <FormTextField
        control={form.control}
        name="phone"
        label={t('phone.title')}
        isLabelHidden
        icon={Phone}
        placeholder="0532 123 45 67"
        hint={t('phone.hint')}
        errorMessages={{ [INVALID_PHONE_ISSUE]: t('phone.invalid') }}
        inputMode="tel"
        autoComplete="tel"
      />
      <View className="gap-2">
        <Button label={t('common:actions.save')} onPress={form.handleSubmit(({ phone }) => savePhone(phone))} />
        {savedPhone !== null && (
          <Button label={t('phone.remove')} variant="secondary" onPress={() => savePhone(null)} />
        )}
      </View>
    </>
  );
}

export function PhoneRow(): ReactElement {
  const { t } = useTranslation('account');
  const { phone } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const formattedPhone = phone && formatPhoneNumber(phone);
  return (
    <>
      <ListRow
        icon={Phone}
        title={t('phone.title')}
        subtitle={formattedPhone ?? t('phone.empty')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={t('phone.title')} message={t('phone.message')}>
        <PhoneForm savedPhone={formattedPhone} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
