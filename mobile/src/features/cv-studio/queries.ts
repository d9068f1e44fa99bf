import {
  cvFixEntity,
  cvVersionEntity,
  cvVersionSummarySchema,
  type AcceptFixRequest,
  type CvFix,
  type CvVersion,
  type CvVersionFields,
  type CvVersionSummary,
  type FixWording,
} from '@kerteriz/shared/cv-studio';
import { detectLanguage } from '@kerteriz/shared/text';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useUser } from '../../services/api/accountQueries';
import { prependCachedItem } from '../../services/api/queryClient';
import { useApiQuery } from '../../services/api/useApiQuery';
import { useOnlineAction, type OnlineAction } from '../../services/api/useOnlineAction';
import { generateId } from '../../services/generateId';
import { applyQueuedMutations } from '../../services/sync/queuedMutation';
import { replaceQueryData, usePendingMutations, useRecords, type QueryState } from '../../services/sync/useRecords';
import { useRecordWriter } from '../../services/sync/useRecordWriter';
import { findActiveVersionId } from './versionSelectors';

export function getVersionPath(id: string): string {
  return `${cvVersionEntity.path}/${encodeURIComponent(id)}`;
}

/** Returns every version and variant, newest first. */
export function useCvVersions(): QueryState<CvVersionSummary[]> {
  return useRecords(cvVersionEntity);
}

/** Returns a version with the queued renames and dismissals applied. It has no data while `id` is missing. */
export function useCvVersion(id: string | null | undefined): QueryState<CvVersion> {
  const versionMutations = usePendingMutations(cvVersionEntity);
  const fixMutations = usePendingMutations(cvFixEntity);
  const isUnsynced = versionMutations.some(({ recordId, baseRecord }) => recordId === id && baseRecord);
  const query = useApiQuery<CvVersion>(getVersionPath(id ?? ''), { enabled: Boolean(id) && !isUnsynced });
  const storedVersion = query.data;
  const data = useMemo(() => {
    const ownMutations = versionMutations.filter(({ recordId }) => recordId === id);
    const [version] = applyQueuedMutations(storedVersion ? [storedVersion] : [], ownMutations);
    return version && { ...version, fixes: applyQueuedMutations(version.fixes, fixMutations) };
  }, [id, storedVersion, versionMutations, fixMutations]);
  return replaceQueryData(query, data);
}

/** Returns the newest version that is not a variant. Its data is null when the user has no CV. */
export function useActiveCv(): QueryState<CvVersion | null> {
  const versions = useCvVersions();
  const activeId = findActiveVersionId(versions.data);
  const activeCv = useCvVersion(activeId);
  return activeId ? activeCv : replaceQueryData(versions, versions.data && null);
}

/**
 * Returns a function that queues a new active version, online or offline, and returns its id or null when the account
 * is read-only. Until the server scores it, it has its parent's score, a null `report` and no fixes.
 */
export function useCreateCvVersion(): (fields: CvVersionFields) => string | null {
  const { createRecord } = useRecordWriter(cvVersionEntity);
  const queryClient = useQueryClient();
  const versions = useCvVersions().data;
  const user = useUser();
  return (fields) => {
    const parent = versions?.find(({ id }) => id === fields.parentId);
    const unscoredFields = {
      id: generateId(),
      userId: user.id,
      parentId: fields.parentId ?? null,
      jobId: null,
      origin: fields.origin ?? 'edit',
      language: detectLanguage(fields.lines.map(({ text }) => text).join('\n'), user.language),
      atsScore: parent?.atsScore ?? 0,
      verdict: '',
      report: null,
      fixes: [],
      createdAt: new Date().toISOString(),
    };
    const id = createRecord(fields, unscoredFields);
    // The cached copy keeps the version on screen between its sync and the refetch.
    if (id)
      queryClient.setQueryData<CvVersion>([getVersionPath(id)], { ...fields, ...unscoredFields }, { updatedAt: 1 });
    return id;
  };
}

/** Returns a function that queues a copy of `version` as the child of `parentId`, like `useCreateCvVersion`. */
export function useRestoreCvVersion(): (version: CvVersion, parentId: string) => string | null {
  const createVersion = useCreateCvVersion();
  return ({ title, lines }, parentId) => createVersion({ parentId, title, origin: 'restore', lines });
}

export function useAcceptFix(
  fix: CvFix,
  onAccepted: (version: CvVersion) => void,
): OnlineAction<AcceptFixRequest, CvVersion> {
  const queryClient = useQueryClient();
  return useOnlineAction(async (api, request: AcceptFixRequest, config) => {
    const { data: version } = await api.post<CvVersion>(`${cvFixEntity.path}/${fix.id}/accept`, request, config);
    onAccepted(version);
    queryClient.setQueryData([getVersionPath(version.id)], version);
    prependCachedItem(queryClient, cvVersionEntity.path, cvVersionSummarySchema.parse(version));
    return version;
  });
}

export function useRewordFix(fix: CvFix, onReworded: (wording: FixWording) => void): OnlineAction<void, FixWording> {
  return useOnlineAction(
    async (api) => (await api.post<FixWording>(`${cvFixEntity.path}/${fix.id}/reword`, {})).data,
    onReworded,
  );
}
