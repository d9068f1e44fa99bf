import { matchesSearchQuery } from '@kerteriz/shared/text';
import type { Application } from '@kerteriz/shared/tracker';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, TextField } from '../../components/ui';
import { ApplicationList } from './ApplicationList';

interface ApplicationSearchProps {
  applications: Application[];
  pendingIds: Set<string>;
}

/** Searches every stage, including `closed`. */
export function ApplicationSearch({ applications, pendingIds }: ApplicationSearchProps): ReactElement {
  const { t } = useTranslation('tracker');
  const [searchQuery, setSearchQuery] = useState('');
  const deferredQuery = useDeferredValue(searchQuery);
  const matches = useMemo(
    () =>
      applications.filter(({ company, role, contactName, notes }) =>
        matchesSearchQuery([company, role, contactName, notes].join(' '), deferredQuery),
      ),
    [applications, deferredQuery],
  );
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
      <ApplicationList
        applications={matches}
        pendingIds={pendingIds}
        emptyState={
          <EmptyState icon={SearchX} tone="neutral" title={t('search.emptyTitle')} message={t('search.emptyMessage')} />
        }
      />
    </>
  );
}
