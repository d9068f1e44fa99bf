import { getIstanbulMonth } from '@kerteriz/shared/locale';
import { getDefaultBandQuery } from '@kerteriz/shared/onboarding';
import { bandQuerySchema, isSameBandQuery, type BandQuery, type SalaryLookup } from '@kerteriz/shared/pay';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '../../components/ActionError';
import { UpgradeButton } from '../../components/LockedView';
import { CoachButton } from '../../components/OnlineButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Section, type ScreenScrollView } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useHasFeature } from '../../services/api/accountQueries';
import { UsageMeter } from '../billing/UsageMeters';
import { useOnboardingProfile } from '../onboarding/queries';
import { BandQueryFields } from './BandQueryFields';
import { formatBandQuery } from './careerChoices';
import { LockedSalaryView } from './LockedSalaryView';
import { LookupHistory } from './LookupHistory';
import { LookupPrompt } from './LookupPrompt';
import { LookupResult } from './LookupResult';
import { useLookUpSalary, useSalaryLookups } from './queries';

interface Selection {
  query: BandQuery;
  /** Set when an earlier lookup was reopened. */
  lookup?: SalaryLookup;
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
  const [selection, setSelection] = useState<Selection>();

  const query = selection?.query ?? getDefaultBandQuery(profile);
  const result = selection?.lookup ?? lookups.data?.items.find(({ band }) => isSameBandQuery(band, query));
  // A failure belongs to the query that caused it: its retry would use a lookup on a band that is no longer shown.
  const changeSelection = (newSelection: Selection): void => {
    if (lookUp.error) lookUp.reset();
    setSelection(newSelection);
  };
  const runLookup = (): void => {
    setSelection({ query });
    lookUp.run(query);
  };
  const reopenLookup = (lookup: SalaryLookup): void => {
    changeSelection({ query: bandQuerySchema.parse(lookup.band), lookup });
    scrollRef.current?.scrollTo({ y: 0 });
  };
  const canLookUp = lookups.data !== undefined && !(result && isFromCurrentMonth(result));
  const submitButton = canLookUp && (
    <>
      <ActionError action={lookUp} />
      <CoachButton label={t('lookup.submit')} isLoading={lookUp.isPending} onPress={runLookup} />
    </>
  );

  return (
    <Screen
      title={t('lookup.title')}
      scrollRef={scrollRef}
      footer={isUnlocked ? submitButton : <UpgradeButton feature="salaryLookup" />}
    >
      {isUnlocked && <BandQueryFields value={query} onChange={(newQuery) => changeSelection({ query: newQuery })} />}
      {!isUnlocked && (result ? <Section title={formatBandQuery(result.band, language)} /> : <LockedSalaryView />)}
      {result && <LookupResult band={result.band} />}
      {isUnlocked && (
        <QueryView query={lookups}>
          {() => (
            <>
              {!result && <LookupPrompt query={query} />}
              <UsageMeter meter="salaryLookups" label={t('lookup.usage')} />
            </>
          )}
        </QueryView>
      )}
      <LookupHistory lookups={lookups.data?.items ?? []} onSelect={reopenLookup} />
    </Screen>
  );
}
