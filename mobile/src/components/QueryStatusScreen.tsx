import type { ReactElement } from 'react';
import type { QueryState } from '../services/sync/useRecords';
import { QueryView } from './QueryView';
import { Screen } from './Screen';

/** The loading, offline or error state of a screen that cannot mount before `query` has data, such as a form. */
export function QueryStatusScreen({ title, query }: { title: string; query: QueryState<unknown> }): ReactElement {
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
