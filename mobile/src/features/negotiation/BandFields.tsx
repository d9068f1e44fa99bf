import { getOfferBandQuery } from '@kerteriz/shared/negotiation';
import { bandQuerySchema } from '@kerteriz/shared/pay';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../locales';
import { useOnboardingProfile } from '../onboarding/queries';
import { BandQueryFields } from '../pay/BandQueryFields';
import { formatBandQuery } from '../pay/careerChoices';
import { CollapsibleFields } from './CollapsibleFields';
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
