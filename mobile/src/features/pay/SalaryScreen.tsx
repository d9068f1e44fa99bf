import { getIstanbulMonth } from '@kerteriz/shared/locale';
import { getDefaultBandQuery } from '@kerteriz/shared/onboarding';
import { bandQuerySchema, isSameBandQuery, type BandQuery, type SalaryLookup } from '@kerteriz/shared/pay';
import { getMonthlyLimit } from '@kerteriz/shared/plans';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '../../components/ActionError';
import { UpgradeButton } from '../../components/LockedView';
import { CoachButton } from '../../components/OnlineButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { CoachNote, Meter, Section, type ScreenScrollView } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useHasFeature, useUsage, useUser } from '../../services/api/accountQueries';
import { useOnboardingProfile } from '../onboarding/queries';
import { BandQueryFields } from './BandQueryFields';
import { formatBandQuery } from './careerChoices';
import { LockedSalaryView } from './LockedSalaryView';
import { LookupHistory } from './LookupHistory';
import { LookupResult } from './LookupResult';
import { useLookUpSalary, useSalaryLookups } from './queries';

function UsageMeter(): ReactElement | null {
  const { t } = useTranslation('pay');
  const limit = getMonthlyLimit(useUser().plan, 'salaryLookups');
  const usedCount = useUsage().data?.salaryLookups;
  if (usedCount === undefined) return null;
  return (
    <Meter
      label={t('lookup.usage')}
      valueText={`${usedCount} / ${limit}`}
      fraction={usedCount / limit}
      color={usedCount < limit ? 'foreground' : 'marker'}
    />
  );
}

function isFromCurrentMonth({ createdAt }: SalaryLookup): boolean {
  return getIstanbulMonth(new Date(createdAt)) === getIstanbulMonth(new Date());
}

export function SalaryScreen(): ReactElement {
  const { t } = useTranslation('pay');
  const language = useLanguage();
  const isUnlocked = useHasFeature('salaryLookup');
  const profile = useOnboardingProfile().data;
  const lookups = useSalaryLookups();
  const lookUp = useLookUpSalary();
  const scrollRef = useRef<ScreenScrollView>(null);
  const [selection, setSelection] = useState<{ query: BandQuery; lookup?: SalaryLookup }>();

  const query = selection?.query ?? getDefaultBandQuery(profile);
  const result = selection?.lookup ?? lookups.data?.items.find(({ band }) => isSameBandQuery(band, query));
  const runLookup = (): void => {
    setSelection({ query });
    lookUp.run(query);
  };
  const reopenLookup = (lookup: SalaryLookup): void => {
    setSelection({ query: bandQuerySchema.parse(lookup.band), lookup });
    scrollRef.current?.scrollTo({ y: 0 });
  };
  const canLookUp = lookups.data !== undefined && !(result && isFromCurrentMonth(result));
  const submitButton = canLookUp && (
    <CoachButton label={t('lookup.submit')} isLoading={lookUp.isPending} onPress={runLookup} />
  );

  return (
    <Screen
      title={t('lookup.title')}
      scrollRef={scrollRef}
      footer={isUnlocked ? submitButton : <UpgradeButton feature="salaryLookup" />}
    >
      {isUnlocked && <BandQueryFields value={query} onChange={(newQuery) => setSelection({ query: newQuery })} />}
      {!isUnlocked && (result ? <Section title={formatBandQuery(result.band, language)} /> : <LockedSalaryView />)}
      <ActionError action={lookUp} />
      {result && <LookupResult band={result.band} />}
      {isUnlocked && (
        <QueryView query={lookups}>
          {() => (
            <>
              {!result && <CoachNote text={t('lookup.intro')} />}
              <UsageMeter />
            </>
          )}
        </QueryView>
      )}
      <LookupHistory lookups={lookups.data?.items ?? []} onSelect={reopenLookup} />
    </Screen>
  );
}
