import { AMOUNT_TYPES } from '@kerteriz/shared/pay';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/ui';
import type { OfferFormControl } from './offerForm';

interface AmountTypeFieldProps {
  control: OfferFormControl;
  name: 'amountType' | 'currentSalary.amountType';
  label: string;
}

export function AmountTypeField({ control, name, label }: AmountTypeFieldProps): ReactElement {
  const { t } = useTranslation('negotiation');
  const { field } = useController({ control, name });
  const options = AMOUNT_TYPES.map((value) => ({ value, label: t(`form.amountTypes.${value}`) }));
  return <SegmentedControl label={label} options={options} value={field.value} onChange={field.onChange} />;
}
