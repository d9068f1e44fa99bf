import { companyFollowEntity, companyNameSchema, type CompanySuggestion } from '@kerteriz/shared/signals';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FreeTextField } from '../../components/forms';
import { Screen } from '../../components/Screen';
import { Badge, ListGroup, ListRow, Section, Text } from '../../components/ui';
import { useHasFeature } from '../../services/api/accountQueries';
import { useRecords } from '../../services/sync/useRecords';
import { CompanyTile } from '../tracker/CompanyTile';
import { useApplications } from '../tracker/queries';
import { createNamedSuggestion, selectNewCompanies } from './companySuggestions';
import { FollowList } from './FollowList';
import { LockedSignalsScreen } from './LockedSignalsScreen';
import { useCompanySearch } from './queries';
import { useFollowCompany } from './useFollowCompany';

const MAX_RESULT_COUNT = 10;
const MAX_TRACKER_SUGGESTION_COUNT = 4;

export function FollowedCompaniesScreen(): ReactElement {
  const { t } = useTranslation('signals');
  const [searchText, setSearchText] = useState('');
  const typedName = companyNameSchema.safeParse(searchText).data ?? '';
  const listedCompanies = useCompanySearch(typedName);
  const openApplications = useApplications().data?.filter(({ stage }) => stage !== 'closed') ?? [];
  const follows = useRecords(companyFollowEntity).data ?? [];
  const followCompany = useFollowCompany();
  if (!useHasFeature('signals')) return <LockedSignalsScreen />;

  const suggestions = typedName
    ? selectNewCompanies([...listedCompanies, createNamedSuggestion(typedName)], follows, MAX_RESULT_COUNT)
    : selectNewCompanies(
        openApplications.map(({ company }) => createNamedSuggestion(company)),
        follows,
        MAX_TRACKER_SUGGESTION_COUNT,
      );

  function describeSuggestion({ tickerCode, sector }: CompanySuggestion): string | undefined {
    if (tickerCode) return [tickerCode, sector].filter(Boolean).join(' · ');
    return typedName ? t('follow.typedName') : undefined;
  }

  return (
    <Screen title={t('follow.title')}>
      <FreeTextField
        label={t('follow.search')}
        isLabelHidden
        placeholder={t('follow.search')}
        hint={t('follow.hint')}
        enterKeyHint="search"
        icon={Search}
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
      />
      {typedName !== '' && suggestions.length === 0 && <Text color="secondary">{t('follow.alreadyFollowing')}</Text>}
      {typedName === '' && <FollowList />}
      {suggestions.length > 0 && (
        <Section title={t(typedName ? 'follow.results' : 'follow.fromTracker')}>
          <ListGroup>
            {suggestions.map((suggestion) => (
              <ListRow
                key={suggestion.company}
                leading={<CompanyTile company={suggestion.company} />}
                title={suggestion.company}
                subtitle={describeSuggestion(suggestion)}
                badge={<Badge icon={Plus} tone="plain" size="large" label={t('follow.add')} />}
                trailing={null}
                onPress={() => followCompany(suggestion) && setSearchText('')}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}
