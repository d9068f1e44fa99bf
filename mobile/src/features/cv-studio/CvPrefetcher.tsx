import type { CvVersion, CvVersionSummary } from '@kerteriz/shared/cv-studio';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../../services/connectivity';
import { getVersionPath, useActiveCv, useCvVersions } from './queries';

/** The lines of a version never change, so each is fetched once. One request at a time leaves room for the screens'. */
async function prefetchVersions(
  queryClient: QueryClient,
  versions: CvVersionSummary[],
  signal: AbortSignal,
): Promise<void> {
  const activeVersion = versions.find(({ jobId }) => !jobId);
  for (const version of versions.filter((candidate) => candidate !== activeVersion)) {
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
  const { data: versions, fetchStatus } = useCvVersions();
  useActiveCv();

  useEffect(() => {
    if (!versions || !isOnline || fetchStatus !== 'idle') return;
    const controller = new AbortController();
    void prefetchVersions(queryClient, versions, controller.signal);
    return () => controller.abort();
  }, [queryClient, versions, isOnline, fetchStatus]);
  return null;
}
