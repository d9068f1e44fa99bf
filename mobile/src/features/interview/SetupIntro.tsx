import { formatDate } from '@kerteriz/shared/locale';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, InlineAlert, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import type { VoiceAllowance } from './useVoiceAllowance';
import { VoiceGlow } from './VoiceGlow';

export function SetupIntro({ allowance, company }: { allowance: VoiceAllowance; company?: string }): ReactElement {
  const { t } = useTranslation('interview');
  const language = useLanguage();
  const { isOffered, usage, limit, remainingCount } = allowance;
  return (
    <>
      <View className="gap-2 overflow-hidden rounded-hero border border-border px-5 pb-10 pt-5">
        <VoiceGlow height="60%" />
        {isOffered && usage && (
          <Badge
            icon={AudioLines}
            label={t('setup.counter', { used: usage.voiceMocks, limit })}
            className="self-start"
          />
        )}
        <Text role="heading" variant="heading">
          {t('setup.heading')}
        </Text>
        <Text color="secondary">{company ? t('setup.postingMessage', { company }) : t('setup.message')}</Text>
      </View>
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
