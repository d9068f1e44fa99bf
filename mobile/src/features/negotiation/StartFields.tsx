import { MONTHS_PER_YEAR } from '@kerteriz/shared/pay';
import range from 'lodash/range';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/ui';
import { useLanguage } from '../../locales';
import { AmountField } from '../pay/AmountField';
import { CollapsibleFields } from './CollapsibleFields';
import { formatMonthName } from './formatting';
import type { OfferFormControl } from './offerForm';

export function StartFields({ control }: { control: OfferFormControl }): ReactElement {
  const { t } = useTranslation('negotiation');
  const language = useLanguage();
  const { field } = useController({ control, name: 'startMonth' });
  const { errors } = useFormState({ control });
  const months = range(MONTHS_PER_YEAR).map((index) => ({ value: index + 1, label: formatMonthName(index, language) }));
  return (
    <CollapsibleFields
      icon={CalendarRange}
      title={t('form.start.title')}
      subtitle={t('form.start.subtitle')}
      hasError={Boolean(errors.carriedTaxBase)}
    >
      <SelectField label={t('form.startMonth')} options={months} value={field.value} onChange={field.onChange} />
      <AmountField
        control={control}
        name="carriedTaxBase"
        label={t('form.carriedTaxBase')}
        hint={t('form.carriedTaxBaseHint')}
      />
    </CollapsibleFields>
  );
}
