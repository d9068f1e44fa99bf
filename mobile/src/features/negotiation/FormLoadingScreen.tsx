import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { QueryState } from '../../services/sync/useRecords';

/** The loading, offline or error state of a `query` that a form takes its initial values from. */
export function FormLoadingScreen({ query }: { query: QueryState<unknown> }): ReactElement {
  const { t } = useTranslation('negotiation');
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
