import { formatDate } from '@kerteriz/shared/locale';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, InlineAlert, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { GlowCard } from './GlowCard';
import type { VoiceAllowance } from './useVoiceAllowance';

export function SetupIntro({ allowance, company }: { allowance: VoiceAllowance; company?: string }): ReactElement {
  const { t } = useTranslation('interview');
  const language = useLanguage();
  const { isOffered, usage, limit, remainingCount } = allowance;
  return (
    <>
      <GlowCard glowHeight={88}>
        <View className="gap-1">
          <Text role="heading" variant="heading">
            {t('setup.heading')}
          </Text>
          <Text color="secondary">{company ? t('setup.postingMessage', { company }) : t('setup.message')}</Text>
        </View>
        <View className="min-h-6 items-start">
          {isOffered && usage && (
            <Badge icon={AudioLines} tone="plain" label={t('setup.counter', { used: usage.voiceMocks, limit })} />
          )}
        </View>
      </GlowCard>
      {isOffered && usage && remainingCount === 0 && (
        <InlineAlert
          icon={Hourglass}
          tone="info"
          title={t('setup.limitTitle')}
          message={t('setup.limitMessage', { date: formatDate(usage.resetDate, language) })}
        />
      )}
    </>
  );
}
