import type { BandQuery } from '@kerteriz/shared/pay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SelectField } from '../../components/ui';
import { useLanguage } from '../../locales';
import { CITY_CHOICES, getFunctionChoices, getGradeChoices } from './careerChoices';

interface BandQueryFieldsProps {
  value: BandQuery;
  onChange: (value: BandQuery) => void;
}

export function BandQueryFields({ value, onChange }: BandQueryFieldsProps): ReactElement {
  const { t } = useTranslation('pay');
  const language = useLanguage();
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3">
      <SelectField
        label={t('query.function')}
        className="w-full"
        options={getFunctionChoices(language)}
        value={value.function}
        onChange={(jobFunction) => onChange({ ...value, function: jobFunction })}
      />
      <SelectField
        label={t('query.grade')}
        className="grow basis-48"
        options={getGradeChoices(language)}
        value={value.grade}
        onChange={(grade) => onChange({ ...value, grade })}
      />
      <SelectField
        label={t('query.city')}
        className="grow basis-32"
        options={CITY_CHOICES}
        value={value.city}
        onChange={(city) => onChange({ ...value, city })}
      />
    </View>
  );
}
