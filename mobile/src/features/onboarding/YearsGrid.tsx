import { MAX_YEARS_OF_EXPERIENCE } from '@kerteriz/shared/onboarding';
import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, type Choice, type ChoiceGroupProps } from '../../components/ui';
import { ChoiceTile } from './ChoiceTile';

export function useYearChoices(): Choice<number>[] {
  const { t } = useTranslation('onboarding');
  return range(MAX_YEARS_OF_EXPERIENCE + 1).map((count) => ({ value: count, label: t('years', { count }) }));
}

export function YearsGrid({ label, value, onChange }: Omit<ChoiceGroupProps<number>, 'options'>): ReactElement {
  const options = useYearChoices();
  return (
    <View role="radiogroup" aria-label={label} className="-m-1 flex-row flex-wrap">
      {options.map((option) => (
        <ChoiceTile
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          containerClassName="w-[16.66%] p-1"
          className="min-h-[52px] items-center justify-center"
        >
          <Text weight="semibold" maxFontSizeMultiplier={1.5}>
            {option.value}
          </Text>
        </ChoiceTile>
      ))}
    </View>
  );
}
