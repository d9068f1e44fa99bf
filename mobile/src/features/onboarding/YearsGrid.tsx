import { MAX_YEARS_OF_EXPERIENCE } from '@kerteriz/shared/onboarding';
import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, type Choice, type ChoiceGroupProps } from '../../components/ui';
import { ChoiceGrid } from './ChoiceGrid';

export function useYearChoices(): Choice<number>[] {
  const { t } = useTranslation('onboarding');
  return range(MAX_YEARS_OF_EXPERIENCE + 1).map((count) => ({ value: count, label: t('years', { count }) }));
}

export function YearsGrid(props: Omit<ChoiceGroupProps<number>, 'options'>): ReactElement {
  const options = useYearChoices();
  return (
    <ChoiceGrid
      {...props}
      options={options}
      columnCount={6}
      tileClassName="min-h-[52px] items-center justify-center"
      renderOption={({ value }) => (
        <Text weight="semibold" maxFontSizeMultiplier={1.5}>
          {value}
        </Text>
      )}
    />
  );
}
