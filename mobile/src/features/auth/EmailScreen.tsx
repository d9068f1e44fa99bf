import { codeRequestSchema } from '@kerteriz/shared/auth';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '../../components/ActionError';
import { FormTextField, useSchemaForm } from '../../components/forms';
import { navigateBack } from '../../components/navigateBack';
import { OnlineButton } from '../../components/OnlineButton';
import { PageIntro, ScreenLayout } from '../../components/ui';
import { useRequestCode } from './queries';

export function EmailScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const form = useSchemaForm(codeRequestSchema, { email: '' });
  const codeRequest = useRequestCode((email) => router.push({ pathname: '/sign-in-code', params: { email } }));
  const submitForm = form.handleSubmit(({ email }) => codeRequest.run(email));
  return (
    <ScreenLayout
      onBack={navigateBack}
      footer={<OnlineButton label={t('email.send')} isLoading={codeRequest.isPending} onPress={submitForm} />}
    >
      <PageIntro title={t('email.title')} message={t('email.message')} />
      <FormTextField
        control={form.control}
        name="email"
        label={t('email.label')}
        hint={t('email.hint')}
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <ActionError action={{ ...codeRequest, retry: submitForm }} />
    </ScreenLayout>
  );
}
