import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ScalePressable, Text, useToast } from '../../components/ui';
import { useCapabilities } from '../../services/api/accountQueries';
import { useIsOnline } from '../../services/connectivity';
import { colors } from '../../theme';
import { AppleLogo, GoogleLogo } from './ProviderLogos';
import { useStartSocialSignIn } from './queries';

/** The logo, wording and colours follow each provider's button rules. */
const APPEARANCES = {
  apple: { Logo: AppleLogo, className: 'bg-foreground', color: 'inverse' },
  google: { Logo: GoogleLogo, className: 'border border-inactive bg-background', color: 'foreground' },
} as const;

/** One button per identity provider that the backend has configured. */
export function SocialSignInButtons(): ReactElement[] {
  const { t } = useTranslation(['socialSignIn', 'common']);
  const showToast = useToast();
  const isOnline = useIsOnline();
  const providers = useCapabilities().data?.identityProviders ?? [];
  const signIn = useStartSocialSignIn(() => showToast(t('promptFailed')));

  return providers.map((provider) => {
    const { Logo, className, color } = APPEARANCES[provider];
    const isLoading = signIn.isPending && signIn.variables === provider;
    return (
      <ScalePressable
        key={provider}
        disabled={signIn.isPending}
        aria-busy={isLoading}
        onPress={() => (isOnline ? signIn.mutate(provider) : showToast(t('common:states.needsConnection')))}
        className={`min-h-14 flex-row items-center justify-center gap-2.5 rounded-full px-5 py-1.5 ${className}`}
      >
        <View aria-hidden>{isLoading ? <ActivityIndicator color={colors[color]} /> : <Logo />}</View>
        <Text weight="medium" color={color} className="shrink text-center">
          {t(provider)}
        </Text>
      </ScalePressable>
    );
  });
}
