import type { CaseAttempt } from '@kerteriz/shared/cases';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Meter, ScoreRing, Text } from '../../components/ui';
import { findPreviousAttempt } from './progress';
import { useCaseAttempts } from './queries';

const WEAK_SCORE_THRESHOLD = 50;

export function GradeSummary({ attempt }: { attempt: CaseAttempt }): ReactElement {
  const { t } = useTranslation('cases');
  const { title, grade, headline, criteria } = attempt;
  const previousGrade = findPreviousAttempt(useCaseAttempts().data?.items ?? [], attempt)?.grade;
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-4">
        <ScoreRing score={grade} label={t('grade')} size="extraLarge" />
        <View className="min-w-40 flex-1 gap-1">
          <Text variant="small" color="secondary">
            {title}
          </Text>
          <Text role="heading" variant="heading">
            {headline}
          </Text>
        </View>
      </View>
      {previousGrade !== undefined && (
        <Badge
          label={t('result.comparison', { previous: previousGrade, current: grade })}
          tone={grade > previousGrade ? 'success' : 'neutral'}
          size="large"
          className="self-start"
        />
      )}
      <View className="flex-row flex-wrap gap-x-4 gap-y-3">
        {criteria.map(({ id, score }) => (
          <Meter
            key={id}
            className="grow basis-2/5 justify-end"
            label={t(`criteria.${id}`)}
            fraction={score / 100}
            valueText={String(score)}
            color={score < WEAK_SCORE_THRESHOLD ? 'marker' : 'foreground'}
          />
        ))}
      </View>
    </>
  );
}
