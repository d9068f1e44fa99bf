import type { List } from '@kerteriz/shared/api';
import type { JobFunction } from '@kerteriz/shared/career';
import { cvVersionEntity, type CvVersionSummary } from '@kerteriz/shared/cv-studio';
import type { Localized } from '@kerteriz/shared/locale';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../services/api/useApiQuery';
import { findActiveVersionId } from '../cv-studio/versionSelectors';

const VERSION_CHECK_TIMEOUT_MS = 3000;

/**
 * Returns a function that refetches the versions and reports whether one has just replaced `versionId` as the active
 * CV. It resolves to false offline and after a timeout, so that a poor connection never blocks a save.
 */
export function useNewerVersionCheck(): (versionId: string) => Promise<boolean> {
  const queryClient = useQueryClient();
  const queryKey = [cvVersionEntity.path];
  const getActiveId = (): string | undefined =>
    findActiveVersionId(queryClient.getQueryData<List<CvVersionSummary>>(queryKey)?.items);
  return async (versionId) => {
    const previousId = getActiveId();
    const timeout = new Promise((resolve) => setTimeout(resolve, VERSION_CHECK_TIMEOUT_MS));
    await Promise.race([queryClient.refetchQueries({ queryKey }), timeout]);
    return previousId === versionId && getActiveId() !== versionId;
  };
}

export function useSkillSuggestions(jobFunction: JobFunction): UseQueryResult<List<Localized>> {
  return useApiQuery(`/cv-skill-suggestions/${jobFunction}`);
}
