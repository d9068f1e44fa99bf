import { ACADEMY_WEEKS_PATH, academyProgressEntity } from '@kerteriz/shared/academy';
import { jobEntity } from '@kerteriz/shared/jobs';
import { logEntryEntity } from '@kerteriz/shared/logbook';
import { skillEntity } from '@kerteriz/shared/skills';
import { applicationEntity } from '@kerteriz/shared/tracker';
import { useQueries } from '@tanstack/react-query';
import { PRICE_INDEX_PATH } from '../logbook/queries';

const OFFLINE_PATHS = [
  applicationEntity.path,
  jobEntity.path,
  logEntryEntity.path,
  PRICE_INDEX_PATH,
  skillEntity.path,
  academyProgressEntity.path,
  ACADEMY_WEEKS_PATH,
];

/** Keeps `OFFLINE_PATHS` cached and current, so that their screens open offline even if never visited. */
export function OfflinePrefetcher(): null {
  useQueries({ queries: OFFLINE_PATHS.map((path) => ({ queryKey: [path], notifyOnChangeProps: [] })) });
  return null;
}
