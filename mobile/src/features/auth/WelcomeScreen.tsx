import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, LogoMark, ScreenLayout, Text, useIsLargeText } from '../../components/ui';
import { setAppLanguage, useLanguage } from '../../locales';
import { LegalLinks } from '../account/LegalLinks';
import { SocialSignInButtons } from '../social-sign-in/SocialSignInButtons';
import { WelcomeBackdrop, WelcomeIllustration } from './WelcomeIllustration';

const MIN_ILLUSTRATED_HEIGHT = 720;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const otherLanguage = useLanguage() === 'tr' ? 'en' : 'tr';
  const isLargeText = useIsLargeText();
  const hasIllustration = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT && !isLargeText;
  return (
    <ScreenLayout
      backdrop={<WelcomeBackdrop />}
      headerCenter={
        <View className="flex-row items-center gap-2">
          <LogoMark size={32} />
          <Text variant="heading" maxFontSizeMultiplier={1.2}>
            Kerteriz
          </Text>
        </View>
      }
      headerActions={
        <Button
          label={t('welcome.otherLanguage')}
          variant="secondary"
          size="small"
          onPress={() => setAppLanguage(otherLanguage)}
        />
      }
    >
      {hasIllustration ? <WelcomeIllustration /> : <View className="grow" />}
      <View className="gap-2 pb-4">
        <Text role="heading" variant="display">
          {t('welcome.title')}
        </Text>
        <Text color="secondary">{t('welcome.subtitle')}</Text>
      </View>
      <View className="gap-3">
        <Button label={t('welcome.continueWithEmail')} icon={Mail} onPress={() => router.push('/sign-in')} />
        <SocialSignInButtons />
      </View>
      <View className="-mb-6">
        <Text variant="caption" color="secondary" className="text-center">
          {t('welcome.privacyNote')}
        </Text>
        <LegalLinks />
      </View>
    </ScreenLayout>
  );
}
