import {
  ACADEMY_WEEKS_PATH,
  academyProgressEntity,
  findCurrentWeek,
  type AcademyProgress,
  type AcademyWeek,
} from '@kerteriz/shared/academy';
import type { List } from '@kerteriz/shared/api';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../services/api/useApiQuery';
import { replaceQueryData, useRecords, type QueryState } from '../../services/sync/useRecords';

export interface Academy {
  weeks: AcademyWeek[];
  progress: AcademyProgress;
  /** Undefined when every task is done. */
  currentWeek: AcademyWeek | undefined;
}

/** Returns the weeks and the progress with the queued edits applied. */
export function useAcademy(): QueryState<Academy> {
  const weeksQuery = useApiQuery<List<AcademyWeek>>(ACADEMY_WEEKS_PATH);
  const progressQuery = useRecords(academyProgressEntity);
  const weeks = weeksQuery.data?.items;
  const progress = progressQuery.data?.[0];
  const academy = weeks && progress && { weeks, progress, currentWeek: findCurrentWeek(weeks, progress.tasksDone) };
  return Object.assign(replaceQueryData(weeks ? progressQuery : weeksQuery, academy), {
    refetch: () => Promise.all([weeksQuery.refetch(), progressQuery.refetch()]),
  });
}

/** Returns the current week's number and title, or undefined before the first task is done. */
export function useAcademySummary(): string | undefined {
  const { t } = useTranslation('academy');
  const academy = useAcademy().data;
  if (!academy?.progress.tasksDone.length) return undefined;
  const { currentWeek } = academy;
  return currentWeek ? `${t('week', { week: currentWeek.week })} · ${currentWeek.title}` : t('finished.label');
}
