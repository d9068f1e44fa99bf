import { matchesSearchQuery } from '@kerteriz/shared/text';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, TextField } from '../../components/ui';
import { useHardwareBack } from '../../components/useHardwareBack';
import { ApplicationList } from './ApplicationList';
import { useApplications } from './queries';

const SearchResults = memo(function SearchResults({ searchQuery }: { searchQuery: string }): ReactElement {
  const { t } = useTranslation('tracker');
  const { data: applications = [], pendingIds } = useApplications();
  const matches = applications.filter(({ company, role, contactName, notes }) =>
    matchesSearchQuery([company, role, contactName, notes].join(' '), searchQuery),
  );
  return (
    <ApplicationList
      applications={matches}
      pendingIds={pendingIds}
      emptyState={
        <EmptyState icon={SearchX} tone="neutral" title={t('search.emptyTitle')} message={t('search.emptyMessage')} />
      }
    />
  );
});

/** Searches every stage, including `closed`. Android back calls `onClose`. */
export function ApplicationSearch({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('tracker');
  const [searchQuery, setSearchQuery] = useState('');
  const deferredQuery = useDeferredValue(searchQuery);
  useHardwareBack(onClose);
  return (
    <>
      <TextField
        label={t('search.label')}
        isLabelHidden
        placeholder={t('search.placeholder')}
        icon={Search}
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        className="px-5 pt-3"
        value={searchQuery}
        onChangeText={setSearchQuery}
      />
      <SearchResults searchQuery={deferredQuery} />
    </>
  );
}
