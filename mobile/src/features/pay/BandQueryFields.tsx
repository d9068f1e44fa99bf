import type { BandQuery } from '@kerteriz/shared/pay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ui';
import { useLanguage } from '../../locales';
import { CITY_CHOICES, getFunctionChoices, getGradeChoices } from './careerChoices';
import { SelectRow } from './SelectRow';

interface BandQueryFieldsProps {
  value: BandQuery;
  onChange: (value: BandQuery) => void;
}

export function BandQueryFields({ value, onChange }: BandQueryFieldsProps): ReactElement {
  const { t } = useTranslation('pay');
  const language = useLanguage();
  return (
    <ListGroup>
      <SelectRow
        label={t('query.function')}
        options={getFunctionChoices(language)}
        value={value.function}
        onChange={(jobFunction) => onChange({ ...value, function: jobFunction })}
      />
      <SelectRow
        label={t('query.grade')}
        options={getGradeChoices(language)}
        value={value.grade}
        onChange={(grade) => onChange({ ...value, grade })}
      />
      <SelectRow
        label={t('query.city')}
        options={CITY_CHOICES}
        value={value.city}
        onChange={(city) => onChange({ ...value, city })}
      />
    </ListGroup>
  );
}
