import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Meter, useIsLargeText } from '../../components/ui';

const WEAK_SCORE_THRESHOLD = 50;

interface CriteriaMetersProps<Id> {
  criteria: { id: Id; score: number }[];
  getLabel: (id: Id) => string;
}

/** Every bar has the same width, so that their lengths are comparable. */
export function CriteriaMeters<Id extends string>({ criteria, getLabel }: CriteriaMetersProps<Id>): ReactElement {
  const widthClass = useIsLargeText() ? 'w-full' : 'w-1/2';
  return (
    <View className="-mx-2 flex-row flex-wrap gap-y-3">
      {criteria.map(({ id, score }) => (
        <Meter
          key={id}
          label={getLabel(id)}
          valueText={String(score)}
          fraction={score / 100}
          color={score < WEAK_SCORE_THRESHOLD ? 'marker' : 'foreground'}
          className={`justify-end px-2 ${widthClass}`}
        />
      ))}
    </View>
  );
}
