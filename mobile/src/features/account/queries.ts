import {
  settingsEntity,
  type LegalDocument,
  type LegalDocumentName,
  type Settings,
  type SettingsFields,
} from '@kerteriz/shared/account';
import type { List } from '@kerteriz/shared/api';
import { getIstanbulDate } from '@kerteriz/shared/locale';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLanguage } from '../../locales';
import { useUser } from '../../services/api/accountQueries';
import { useApiQuery } from '../../services/api/useApiQuery';
import { useOnlineAction, type OnlineAction } from '../../services/api/useOnlineAction';
import { useServices } from '../../services/services';
import { applyQueuedMutations } from '../../services/sync/queuedMutation';
import { usePendingMutations } from '../../services/sync/useRecords';
import { useRecordWriter } from '../../services/sync/useRecordWriter';

/** Returns the settings with pending edits applied. Falls back to the signed-in user until they have loaded. */
export function useSettings(): Settings {
  const user = useUser();
  const storedSettings = useApiQuery<List<Settings>>(settingsEntity.path).data?.items ?? [user];
  return applyQueuedMutations(storedSettings, usePendingMutations(settingsEntity))[0] ?? user;
}

/** The returned function queues the edit, and returns false when the account is read-only. */
export function useUpdateSettings(): (fields: Partial<SettingsFields>) => boolean {
  const { id } = useUser();
  const { updateRecord } = useRecordWriter(settingsEntity);
  return (fields) => updateRecord(id, fields);
}

export function useLegalDocument(name: LegalDocumentName): UseQueryResult<LegalDocument> {
  return useApiQuery<LegalDocument>(`/legal/${name}?language=${useLanguage()}`);
}

export function useExportData(): OnlineAction<void, void> {
  const { files } = useServices();
  return useOnlineAction(async (api) => {
    const { data } = await api.post<unknown>('/export');
    const name = `kerteriz-${getIstanbulDate(new Date())}.json`;
    await files.shareFile({ name, mimeType: 'application/json', content: JSON.stringify(data, null, 2) });
  });
}

export function useRequestDeletion(onRequested: () => void): OnlineAction<void, unknown> {
  return useOnlineAction((api) => api.post('/account/deletion'), onRequested);
}

export function useCancelDeletion(onCancelled: () => void): OnlineAction<void, unknown> {
  return useOnlineAction((api) => api.delete('/account/deletion'), onCancelled);
}
