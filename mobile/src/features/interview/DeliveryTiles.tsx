import type { Delivery } from '@kerteriz/shared/interview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/ui';

const MIN_SINGLE_ROW_WIDTH = 380;

/** Leaves out what was not measured, such as the pace of typed answers. */
export function DeliveryTiles({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useTranslation('interview');
  const { width, fontScale } = useWindowDimensions();
  const tiles = [
    { label: t('verdict.pace'), value: delivery.wordsPerMinute },
    { label: t('verdict.fillers'), value: delivery.fillerCount },
    { label: t('verdict.pauses'), value: delivery.longPauseCount },
    { label: t('verdict.pronouns'), value: `${delivery.singularCount} / ${delivery.pluralCount}` },
  ].filter(({ value }) => value !== null);
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {tiles.map(({ label, value }) => (
        <View
          key={label}
          accessible
          className={`grow rounded-input bg-surface px-2.5 py-3 ${width / fontScale < MIN_SINGLE_ROW_WIDTH ? 'basis-2/5' : ''}`}
        >
          <Text variant="heading">{value}</Text>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
