import { formatLira, getIstanbulDate } from '@kerteriz/shared/locale';
import { getNetDecline, isOpenOffer, leadsOnlyEarlyInYear, type Offer } from '@kerteriz/shared/negotiation';
import sortBy from 'lodash/sortBy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnimatedItem, Card, CoachNote, Section, SelectField, Text, type Choice } from '../../components/ui';
import { useLanguage } from '../../locales';
import { PayrollYearNote } from '../pay/PayrollYearNote';
import { ComparisonChart, type OfferPair } from './ComparisonChart';
import { ComparisonTable } from './ComparisonTable';
import { formatSalary } from './formatting';

function ComparisonVerdict({ offers: [first, second] }: { offers: OfferPair }): ReactElement {
  const { t } = useTranslation('negotiation');
  const language = useLanguage();
  const [higher, lower] = first.annualPackage.total > second.annualPackage.total ? [first, second] : [second, first];
  const annualLead = Math.round(higher.annualPackage.total - lower.annualPackage.total);
  if (annualLead === 0) return <CoachNote text={t('comparison.equal')} />;

  const annualText = t('comparison.annualLead', { company: higher.company, amount: formatLira(annualLead, language) });
  if (!leadsOnlyEarlyInYear(lower, higher)) return <CoachNote text={annualText} />;
  const januaryLead = getNetDecline(lower).firstNet - getNetDecline(higher).firstNet;
  const januaryText = t('comparison.januaryLead', {
    company: lower.company,
    amount: formatLira(januaryLead, language),
  });
  return <CoachNote text={`${januaryText} ${annualText}`} />;
}

/** Starts with the two newest open offers. Draws nothing with fewer than two offers. */
export function OfferComparison({ offers }: { offers: Offer[] }): ReactElement | null {
  const { t } = useTranslation('negotiation');
  const language = useLanguage();
  const [firstId, setFirstId] = useState<string>();
  const [secondId, setSecondId] = useState<string>();
  const today = getIstanbulDate(new Date());
  const candidates = sortBy(offers, (offer) => !isOpenOffer(offer, today));
  const first = candidates.find(({ id }) => id === firstId) ?? candidates[0];
  const otherCandidates = candidates.filter((offer) => offer !== first);
  const second = otherCandidates.find(({ id }) => id === secondId) ?? otherCandidates[0];
  if (!first || !second) return null;

  const buildChoice = (offer: Offer): Choice<string> => ({
    value: offer.id,
    label: `${offer.company} · ${formatSalary(offer, language)}`,
  });
  return (
    <Section title={t('comparison.title')}>
      {offers.length > 2 && (
        <>
          <SelectField
            label={t('comparison.first')}
            isLabelHidden
            options={candidates.map(buildChoice)}
            value={first.id}
            onChange={setFirstId}
          />
          <SelectField
            label={t('comparison.second')}
            isLabelHidden
            options={otherCandidates.map(buildChoice)}
            value={second.id}
            onChange={setSecondId}
          />
        </>
      )}
      <ComparisonVerdict offers={[first, second]} />
      <Card className="gap-3">
        <Text weight="semibold">{t('chart.title')}</Text>
        <AnimatedItem key={first.id + second.id}>
          <ComparisonChart offers={[first, second]} />
        </AnimatedItem>
        <ComparisonTable offers={[first, second]} />
        <PayrollYearNote year={first.payrollYear} />
      </Card>
    </Section>
  );
}
