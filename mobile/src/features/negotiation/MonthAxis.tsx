import { MONTHS_PER_YEAR } from '@kerteriz/shared/pay';
import range from 'lodash/range';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { formatMonthName } from './formatting';

export function MonthAxis(): ReactElement {
  const language = useLanguage();
  return (
    <View className="flex-row">
      {range(MONTHS_PER_YEAR).map((index) => (
        <Text
          key={index}
          variant="caption"
          color="secondary"
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {formatMonthName(index, language).charAt(0)}
        </Text>
      ))}
    </View>
  );
}
