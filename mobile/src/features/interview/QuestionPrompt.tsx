import { CRITERIA_BY_KIND, type MockTurn } from '@kerteriz/shared/interview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Text } from '../../components/ui';
import { useLanguage } from '../../locales';

export function QuestionPrompt({ turn, variant }: { turn: MockTurn; variant: 'title' | 'heading' }): ReactElement {
  const { t } = useTranslation('interview');
  const language = useLanguage();
  return (
    <View className="items-center gap-4">
      <Badge tone="tint" label={turn.topic[language]} />
      <Text role="heading" aria-live="polite" variant={variant} className="text-center">
        {turn.question}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-1.5">
        {CRITERIA_BY_KIND[turn.kind].map((id) => (
          <Badge key={id} label={t(`criteria.${id}`)} />
        ))}
      </View>
    </View>
  );
}
