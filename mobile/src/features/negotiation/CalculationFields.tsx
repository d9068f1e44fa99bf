import { getOfferBandQuery } from '@kerteriz/shared/negotiation';
import { bandQuerySchema, MONTHS_PER_YEAR } from '@kerteriz/shared/pay';
import range from 'lodash/range';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useOnboardingProfile } from '../onboarding/queries';
import { AmountField } from '../pay/AmountField';
import { BandQueryFields } from '../pay/BandQueryFields';
import { formatBandQuery } from '../pay/careerChoices';
import { CollapsibleFields } from './CollapsibleFields';
import { formatMonthName } from './formatting';
import type { OfferFormControl } from './offerForm';

export function BandFields({ control }: { control: OfferFormControl }): ReactElement {
  const { t } = useTranslation('negotiation');
  const language = useLanguage();
  const profile = useOnboardingProfile().data;
  const { field } = useController({ control, name: 'bandQuery' });
  const kind = useWatch({ control, name: 'kind' });
  const query = getOfferBandQuery({ kind, bandQuery: field.value && bandQuerySchema.parse(field.value) }, profile);
  return (
    <CollapsibleFields icon={SlidersHorizontal} title={t('form.band')} subtitle={formatBandQuery(query, language)}>
      <BandQueryFields value={query} onChange={field.onChange} />
    </CollapsibleFields>
  );
}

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
