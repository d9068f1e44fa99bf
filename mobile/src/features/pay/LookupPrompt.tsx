import type { BandQuery } from '@kerteriz/shared/pay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, PreviewBars, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { formatBandQuery } from './careerChoices';

const DISTRIBUTION_BARS = [8, 12, 20, 32, 44, 52, 46, 36, 24, 16, 10, 8].map((height) => ({
  height,
  isHighlighted: height > 30,
}));

/** Shown until the band of `query` has been looked up. */
export function LookupPrompt({ query }: { query: BandQuery }): ReactElement {
  const { t } = useTranslation('pay');
  const language = useLanguage();
  return (
    <Card variant="hero" className="gap-2">
      <Text variant="small" weight="medium" color="primary">
        {formatBandQuery(query, language)}
      </Text>
      <Text role="heading" variant="heading" color="inverse">
        {t('lookup.intro')}
      </Text>
      <View aria-hidden>
        <PreviewBars bars={DISTRIBUTION_BARS} />
      </View>
    </Card>
  );
}
