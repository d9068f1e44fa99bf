import { formatLira } from '@kerteriz/shared/locale';
import { INVALID_AMOUNT_ISSUE, parseAmount } from '@kerteriz/shared/pay';
import TurkishLira from 'lucide-react-native/icons/turkish-lira';
import type { ComponentProps, ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms';
import { useLanguage } from '../../locales';

/** A form field for `typedAmountSchema`. Its hint shows how the typed text was parsed. */
export function AmountField<Input extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Input, Output>>,
): ReactElement {
  const { t } = useTranslation('pay');
  const language = useLanguage();
  const amount = parseAmount(useWatch({ control: props.control, name: props.name }) ?? '');
  return (
    <FormTextField
      inputMode="decimal"
      icon={TurkishLira}
      {...props}
      hint={amount === undefined ? props.hint : formatLira(amount, language, Number.isInteger(amount) ? 0 : 2)}
      errorMessages={{ [INVALID_AMOUNT_ISSUE]: t('invalidAmount'), ...props.errorMessages }}
    />
  );
}
