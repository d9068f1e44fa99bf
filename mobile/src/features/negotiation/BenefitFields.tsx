import { MAX_OFFER_NOTE_LENGTH, MAX_PAYMENTS_PER_YEAR, MAX_RAISES_PER_YEAR } from '@kerteriz/shared/negotiation';
import { MONTHS_PER_YEAR } from '@kerteriz/shared/pay';
import range from 'lodash/range';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '../../components/forms';
import { ChipGroup, Field, ListGroup, SwitchRow, useIsLargeText } from '../../components/ui';
import { AmountField } from '../pay/AmountField';
import { CollapsibleFields } from './CollapsibleFields';
import type { OfferFormControl } from './offerForm';

interface CountFieldProps {
  control: OfferFormControl;
  name: 'paymentsPerYear' | 'raisesPerYear';
  label: string;
  counts: number[];
}

function CountField({ control, name, label, counts }: CountFieldProps): ReactElement {
  const { field } = useController({ control, name });
  const options = counts.map((value) => ({ value, label: String(value) }));
  return (
    <Field label={label}>
      <ChipGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function BenefitFields({ control }: { control: OfferFormControl }): ReactElement {
  const { t } = useTranslation('negotiation');
  const amountType = useWatch({ control, name: 'amountType' });
  const { field: insurance } = useController({ control, name: 'hasHealthInsurance' });
  const { errors } = useFormState({ control });
  const allowanceClassName = useIsLargeText() ? 'w-full' : 'grow basis-40';
  const hasError = Boolean(errors.annualBonus ?? errors.monthlyMealCard ?? errors.monthlyTransport ?? errors.benefits);
  return (
    <CollapsibleFields
      icon={Gift}
      title={t('form.benefits.title')}
      subtitle={t('form.benefits.subtitle')}
      hasError={hasError}
    >
      <CountField
        control={control}
        name="paymentsPerYear"
        label={t('form.paymentsPerYear')}
        counts={range(MONTHS_PER_YEAR, MAX_PAYMENTS_PER_YEAR + 1)}
      />
      <AmountField control={control} name="annualBonus" label={t(`form.annualBonus.${amountType}`)} />
      <View className="flex-row flex-wrap gap-x-2 gap-y-3">
        <AmountField
          control={control}
          name="monthlyMealCard"
          label={t('form.monthlyMealCard')}
          className={allowanceClassName}
        />
        <AmountField
          control={control}
          name="monthlyTransport"
          label={t('form.monthlyTransport')}
          className={allowanceClassName}
        />
      </View>
      <ListGroup>
        <SwitchRow title={t('package.healthInsurance')} isOn={insurance.value} onChange={insurance.onChange} />
      </ListGroup>
      <CountField
        control={control}
        name="raisesPerYear"
        label={t('package.raises')}
        counts={range(MAX_RAISES_PER_YEAR + 1)}
      />
      <FormTextField
        control={control}
        name="benefits"
        label={t('form.otherBenefits')}
        characterLimit={MAX_OFFER_NOTE_LENGTH}
        multiline
        height={80}
      />
    </CollapsibleFields>
  );
}
