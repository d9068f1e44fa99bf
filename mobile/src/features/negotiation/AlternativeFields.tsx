import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms';
import { ListGroup, Section, SwitchRow } from '../../components/ui';
import { AmountField } from '../pay/AmountField';
import { AmountTypeField } from './AmountTypeField';
import type { OfferFormControl } from './offerForm';

/** A raise request always has the current job as an alternative, so it asks only about other offers. */
export function AlternativeFields({ control }: { control: OfferFormControl }): ReactElement {
  const { t } = useTranslation('negotiation');
  const [kind, currentAmountType] = useWatch({ control, name: ['kind', 'currentSalary.amountType'] });
  const { field: otherOffers } = useController({ control, name: 'includesOtherOffers' });
  const { field: searching } = useController({ control, name: 'canKeepSearching' });
  const { field: currentJob } = useController({ control, name: 'currentSalary.isEnabled' });
  return (
    <Section title={t('form.alternatives')}>
      <ListGroup>
        <SwitchRow
          title={t('form.otherOffers')}
          subtitle={t('form.otherOffersDetail')}
          isOn={otherOffers.value}
          onChange={otherOffers.onChange}
        />
        {kind === 'offer' && (
          <>
            <SwitchRow
              title={t('form.keepSearching')}
              subtitle={t('form.keepSearchingDetail')}
              isOn={searching.value}
              onChange={searching.onChange}
            />
            <SwitchRow title={t('form.currentJob')} isOn={currentJob.value} onChange={currentJob.onChange} />
          </>
        )}
      </ListGroup>
      {currentJob.value && (
        <>
          <AmountTypeField control={control} name="currentSalary.amountType" label={t('form.currentAmountType')} />
          <AmountField
            control={control}
            name="currentSalary.monthlyAmount"
            label={t(`form.currentAmount.${currentAmountType}`)}
            hint={t('form.currentAmountHint')}
          />
        </>
      )}
      <FormTextField control={control} name="alternatives" label={t('form.alternativeNotes')} className="mt-1" />
    </Section>
  );
}
