import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, InlineAlert } from '../../components/ui';
import { useIsOnline } from '../../services/connectivity';
import { useAccount } from '../../services/session/useAccount';
import { RejectedEditsSheet } from './RejectedEditsSheet';

/** Says when the phone is offline, edits are waiting, or the server rejected some. Draws nothing otherwise. */
export function SyncStatus({ className }: { className: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutations, hasSendFailure, hasStorageFailure } = useStore(useAccount().queue);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rejectedMutations = mutations.filter((mutation) => mutation.rejection);
  const pendingCount = mutations.length - rejectedMutations.length;
  const isSyncBlocked = !isOnline || (hasSendFailure && pendingCount > 0);
  if (isSheetOpen && rejectedMutations.length === 0) setIsSheetOpen(false);
  if (!isSyncBlocked && rejectedMutations.length === 0) return null;

  const cause = t(isOnline ? 'sync.serverUnreachable' : 'sync.offline');
  return (
    <View className={`gap-2 ${className}`}>
      {isSyncBlocked && (
        <InlineAlert
          icon={CloudOff}
          tone={hasStorageFailure ? 'danger' : 'neutral'}
          title={pendingCount > 0 ? `${cause} · ${t('sync.queued', { count: pendingCount })}` : cause}
          message={hasStorageFailure ? t('sync.storageFull') : undefined}
        />
      )}
      {rejectedMutations.length > 0 && (
        <InlineAlert icon={TriangleAlert} title={t('sync.rejected', { count: rejectedMutations.length })}>
          <Button
            label={t('sync.review')}
            variant="dark"
            size="small"
            className="grow"
            onPress={() => setIsSheetOpen(true)}
          />
        </InlineAlert>
      )}
      <RejectedEditsSheet mutations={rejectedMutations} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}
