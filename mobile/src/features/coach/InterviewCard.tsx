import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Text } from '../../components/ui';
import { PlanBadge } from '../billing/PlanBadge';
import { GlowCard } from '../interview/GlowCard';
import { useVoiceAllowance } from '../interview/useVoiceAllowance';
import { useInterviewPrompt, type InterviewPrompt } from './useInterviewPrompt';

/** Memoized, because the prompt is computed again on every edit of an application. */
const PromptCard = memo(function PromptCard({ message, actionLabel, href }: InterviewPrompt): ReactElement {
  const { t } = useTranslation('coach');
  const { isOffered, usage, limit, remainingCount } = useVoiceAllowance();
  return (
    <GlowCard glowHeight={132}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="heading">
          {t(isOffered ? 'interview.voiceTitle' : 'interview.textTitle')}
        </Text>
        <PlanBadge feature="mockInterview" />
        {isOffered && usage && limit > 0 && (
          <Badge
            label={t('interview.counter', { used: usage.voiceMocks, limit })}
            tone={remainingCount === 0 ? 'warning' : 'neutral'}
          />
        )}
      </View>
      <Text color="secondary">{message}</Text>
      <Button
        label={actionLabel}
        icon={AudioLines}
        variant="dark"
        size="small"
        className="mt-1 self-start"
        onPress={() => router.push(href)}
      />
    </GlowCard>
  );
});

export function InterviewCard(): ReactElement {
  return <PromptCard {...useInterviewPrompt()} />;
}
