import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, EmptyState, LogoMark, ScreenLayout, Text } from '../../components/ui';
import { colors } from '../../theme';
import { useCodeExchange, type RedirectParams } from './queries';

function returnToWelcome(): void {
  router.dismissTo('/welcome');
}

/** Receives the backend's redirect. A successful sign-in leaves through the signed-out layout's own redirect. */
export function SocialRedirectScreen(): ReactElement | null {
  const { t } = useTranslation('socialSignIn');
  const params = useLocalSearchParams<RedirectParams>();
  const exchange = useCodeExchange(params);
  const isCancelled = params.error === 'access_denied';
  useFocusEffect(
    useCallback(() => {
      if (isCancelled) returnToWelcome();
    }, [isCancelled]),
  );
  if (isCancelled) return null;

  if (params.code && !exchange.isError) {
    return (
      <View role="status" className="flex-1 items-center justify-center gap-4 bg-background">
        <LogoMark size={56} />
        <Text variant="heading">{t('signingIn')}</Text>
        <ActivityIndicator aria-hidden color={colors.foreground} />
      </View>
    );
  }
  const failure = params.error === 'email_unverified' ? 'emailUnverified' : 'failure';
  return (
    <ScreenLayout onBack={returnToWelcome}>
      <EmptyState icon={TriangleAlert} tone="warning" title={t(`${failure}.title`)} message={t(`${failure}.message`)}>
        <Button label={t('useEmail')} onPress={() => router.replace('/sign-in')} />
      </EmptyState>
    </ScreenLayout>
  );
}
