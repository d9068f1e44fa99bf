import type { List } from '@kerteriz/shared/api';
import type { ProfileAudit, ProfileTexts } from '@kerteriz/shared/profile-audit';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { prependCachedItem } from '../../services/api/queryClient';
import { useApiQuery } from '../../services/api/useApiQuery';
import { useOnlineAction, type OnlineAction } from '../../services/api/useOnlineAction';

const AUDITS_PATH = '/profile-audits';

/** Returns the user's last audits, newest first. */
export function useProfileAudits(): UseQueryResult<List<ProfileAudit>> {
  return useApiQuery<List<ProfileAudit>>(AUDITS_PATH);
}

export function useAuditProfile(onAudited: () => void): OnlineAction<ProfileTexts, ProfileAudit> {
  const queryClient = useQueryClient();
  return useOnlineAction(
    async (api, texts: ProfileTexts) => (await api.post<ProfileAudit>(AUDITS_PATH, texts)).data,
    (audit) => {
      prependCachedItem(queryClient, AUDITS_PATH, audit);
      onAudited();
    },
  );
}
