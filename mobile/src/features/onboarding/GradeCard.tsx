import { GRADE_LABELS, GRADES, type CareerTarget } from '@kerteriz/shared/career';
import type { OnboardingProfile } from '@kerteriz/shared/onboarding';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '../../components/ui';
import { useLanguage } from '../../locales';

const FIRST_BAR_HEIGHT = 20;
const BAR_HEIGHT_STEP = 10;

/** `gradeOffset` is the bar's distance above the user's grade. */
function getBarClasses(gradeOffset: number, target: CareerTarget): string {
  if (gradeOffset < 0) return 'bg-secondary';
  if (gradeOffset === 0) return 'bg-primary';
  // A switcher starts lower in the new function, so the grade above is not their next one.
  return gradeOffset === 1 && target !== 'switch' ? 'border border-dashed border-primary' : 'bg-inverse-surface';
}

export function GradeCard({ profile: { grade, target } }: { profile: OnboardingProfile }): ReactElement {
  const { t } = useTranslation('onboarding');
  const language = useLanguage();
  return (
    <Card variant="hero" className="gap-1">
      <Text variant="small" color="inverse-secondary">
        {t('result.grade')}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <Text variant="figure" color="primary">
          {grade}
        </Text>
        <Text variant="heading" color="inverse">
          {GRADE_LABELS[grade][language]}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('result.ladder', { grade })}
        className="mt-2 flex-row items-end gap-1.5"
      >
        {GRADES.map((barGrade, index) => (
          <View key={barGrade} className="flex-1 gap-1.5">
            <View
              className={`rounded-[10px] ${getBarClasses(index - GRADES.indexOf(grade), target)}`}
              style={{ height: FIRST_BAR_HEIGHT + index * BAR_HEIGHT_STEP }}
            />
            <Text
              variant="caption"
              weight={barGrade === grade ? 'semibold' : 'regular'}
              color={barGrade === grade ? 'inverse' : 'inverse-secondary'}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {barGrade}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
