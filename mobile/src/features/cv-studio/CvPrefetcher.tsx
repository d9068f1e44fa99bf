import { cvVersionEntity, type CvVersion, type CvVersionSummary } from '@kerteriz/shared/cv-studio';
import { useIsFetching, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../../services/connectivity';
import { getVersionPath, useActiveCv, useCvVersions } from './queries';
import { findActiveVersionId } from './versionSelectors';

/** The lines of a version never change, so each is fetched once. Serial requests do not delay those of a screen. */
async function prefetchVersions(
  queryClient: QueryClient,
  versions: CvVersionSummary[],
  signal: AbortSignal,
): Promise<void> {
  const activeId = findActiveVersionId(versions);
  for (const version of versions.filter(({ id }) => id !== activeId)) {
    const queryKey = [getVersionPath(version.id)];
    if (!queryClient.getQueryData(queryKey)) await queryClient.prefetchQuery({ queryKey });
    if (signal.aborted) return;
    // Fixes are most of a version's size, and only those of the active CV are shown.
    queryClient.setQueryData<CvVersion>(queryKey, (cv) => (cv?.fixes.length ? { ...cv, fixes: [] } : undefined));
  }
}

/** Keeps every CV version in the persisted cache, so that it opens offline. */
export function CvPrefetcher(): null {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const versions = useCvVersions().data;
  const isFetchingList = useIsFetching({ queryKey: [cvVersionEntity.path] }) > 0;
  useActiveCv();

  useEffect(() => {
    if (!versions || !isOnline || isFetchingList) return;
    const controller = new AbortController();
    void prefetchVersions(queryClient, versions, controller.signal);
    return () => controller.abort();
  }, [queryClient, versions, isOnline, isFetchingList]);
  return null;
}
