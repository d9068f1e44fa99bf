import { jobEntity } from '@kerteriz/shared/jobs';
import { logEntryEntity } from '@kerteriz/shared/logbook';
import { applicationEntity } from '@kerteriz/shared/tracker';
import { useQueries } from '@tanstack/react-query';
import { PRICE_INDEX_PATH } from '../logbook/queries';

const OFFLINE_PATHS = [applicationEntity.path, jobEntity.path, logEntryEntity.path, PRICE_INDEX_PATH];

/** Keeps the tracker and the logbook cached and current, so that they open offline even if never visited. */
export function OfflinePrefetcher(): null {
  useQueries({ queries: OFFLINE_PATHS.map((path) => ({ queryKey: [path], notifyOnChangeProps: [] })) });
  return null;
}
