import type { RemovedSuggestion } from '@kerteriz/shared/tailoring';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Text } from '../../components/ui';

export function RemovedSuggestionCard({ suggestion }: { suggestion: RemovedSuggestion }): ReactElement {
  const { t } = useTranslation('tailoring');
  return (
    <View className="gap-2 rounded-card border border-dashed border-border-strong p-4">
      <Badge icon={Ban} tone="danger" label={t('removed')} className="self-start" />
      <Text variant="small" color="secondary" className="line-through">
        {suggestion.text}
      </Text>
      <Text variant="caption" color="secondary">
        {suggestion.reason}
      </Text>
    </View>
  );
}
