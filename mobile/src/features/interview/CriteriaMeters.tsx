import type { CriterionScore } from '@kerteriz/shared/interview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Meter } from '../../components/ui';

const WEAK_SCORE_THRESHOLD = 50;

export function CriteriaMeters({ criteria }: { criteria: CriterionScore[] }): ReactElement {
  const { t } = useTranslation('interview');
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-3">
      {criteria.map(({ id, score }) => (
        <Meter
          key={id}
          label={t(`criteria.${id}`)}
          valueText={String(score)}
          fraction={score / 100}
          color={score < WEAK_SCORE_THRESHOLD ? 'marker' : 'foreground'}
          className="grow basis-2/5"
        />
      ))}
    </View>
  );
}
