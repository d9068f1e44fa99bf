import type { OfferTerms } from '@kerteriz/shared/negotiation';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useController, useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField, type SchemaForm } from '../../components/forms';
import { OptionalDateField } from '../../components/forms/OptionalDateField';
import { Screen } from '../../components/Screen';
import { CoachNote, playHaptic, useToast, type ScreenScrollView } from '../../components/ui';
import { AmountField } from '../pay/AmountField';
import { AlternativeFields } from './AlternativeFields';
import { AmountTypeField } from './AmountTypeField';
import { BandFields } from './BandFields';
import { BenefitFields } from './BenefitFields';
import type { OfferFormControl, OfferFormValues } from './offerForm';
import { StartFields } from './StartFields';

function DeadlineField({ control }: { control: OfferFormControl }): ReactElement {
  const { t } = useTranslation('negotiation');
  const { field } = useController({ control, name: 'deadline' });
  return (
    <OptionalDateField
      label={t('form.deadline')}
      clearLabel={t('form.clearDeadline')}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

interface OfferFormLayoutProps {
  title: string;
  form: SchemaForm<OfferFormValues, OfferTerms>;
  /** The coach's words above the fields. */
  note?: string;
  onSubmit: (terms: OfferTerms) => void;
  renderFooter: (submitForm: () => void) => ReactNode;
}

export function OfferFormLayout({ title, form, note, onSubmit, renderFooter }: OfferFormLayoutProps): ReactElement {
  const { t } = useTranslation('negotiation');
  const showToast = useToast();
  const scrollRef = useRef<ScreenScrollView>(null);
  const { control } = form;
  const [kind, amountType] = useWatch({ control, name: ['kind', 'amountType'] });
  const reportErrors = (errors: FieldErrors<OfferFormValues>): void => {
    playHaptic('reject');
    if (errors.company ?? errors.role ?? errors.monthlyAmount) scrollRef.current?.scrollTo({ y: 0 });
    else showToast(t('form.invalid'));
  };
  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      footer={renderFooter(() => void form.handleSubmit(onSubmit, reportErrors)())}
    >
      {note !== undefined && <CoachNote text={note} />}
      <FormTextField control={control} name="company" label={t('form.company')} autoCapitalize="words" />
      <View className="gap-2">
        <AmountTypeField control={control} name="amountType" label={t('form.amountType')} />
        <AmountField control={control} name="monthlyAmount" label={t(`form.monthlyAmount.${amountType}`)} />
      </View>
      {kind === 'offer' && (
        <>
          <FormTextField control={control} name="role" label={t('form.role')} autoCapitalize="words" />
          <DeadlineField control={control} />
        </>
      )}
      <BenefitFields control={control} />
      <AlternativeFields control={control} />
      <View className="gap-2">
        <BandFields control={control} />
        {kind === 'offer' && <StartFields control={control} />}
      </View>
    </Screen>
  );
}
