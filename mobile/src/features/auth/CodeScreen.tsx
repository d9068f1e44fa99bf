import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@kerteriz/shared/auth';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '../../components/ActionError';
import { navigateBack } from '../../components/navigateBack';
import { OnlineButton } from '../../components/OnlineButton';
import { Button, PageIntro, ScreenLayout, useToast } from '../../components/ui';
import { CodeField } from './CodeField';
import { useRequestCode, useVerifyCode } from './queries';

export function CodeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const showToast = useToast();
  const [typedCode, setTypedCode] = useState('');
  const verification = useVerifyCode(email);
  const codeRequest = useRequestCode(() => showToast(t('code.resent')));
  if (!email) return <Redirect href="/sign-in" />;

  const isWrongCode = verification.error?.code === 'unauthenticated';
  const code = isWrongCode ? '' : typedCode;
  function changeCode(newCode: string): void {
    if (verification.isPending || newCode === code) return;
    setTypedCode(newCode);
    if (newCode.length === SIGN_IN_CODE_LENGTH) verification.run(newCode);
    else verification.reset();
  }

  return (
    <ScreenLayout
      onBack={navigateBack}
      footer={
        <OnlineButton
          label={t('code.signIn')}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verification.run(code)}
        />
      }
    >
      <PageIntro
        title={t('code.title')}
        message={t('code.message', { email, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      />
      <CodeField
        label={t('code.label')}
        code={code}
        error={isWrongCode ? t('code.wrong') : undefined}
        onChange={changeCode}
      />
      {!isWrongCode && <ActionError action={verification} />}
      <ActionError action={codeRequest} />
      <Button
        label={t('code.resend')}
        variant="ghost"
        size="small"
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.run(email)}
      />
    </ScreenLayout>
  );
}
