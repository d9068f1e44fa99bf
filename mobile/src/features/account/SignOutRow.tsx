import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ActionRow } from '../../components/OnlineRow';
import { ConfirmSheet } from '../../components/ui';
import { useSession } from '../../services/session/SessionProvider';
import { useAccount } from '../../services/session/useAccount';
import { usePendingAnswers } from '../interview/pendingAnswers';

/** Flushes the queue, then asks for confirmation, because signing out deletes drafts and unsynced edits. */
export function SignOutRow(): ReactElement {
  const { t } = useTranslation('account');
  const { queue, flushQueue } = useAccount();
  const signOut = useSession((session) => session.signOut);
  const pendingAnswerCount = usePendingAnswers().length;
  const unsyncedCount = useStore(queue, (state) => state.mutations.length) + pendingAnswerCount;
  const [step, setStep] = useState<'idle' | 'flushing' | 'confirming'>('idle');
  const isSynced = unsyncedCount === 0;

  async function flushAndConfirm(): Promise<void> {
    setStep('flushing');
    await flushQueue();
    setStep('confirming');
  }

  return (
    <>
      <ActionRow
        icon={LogOut}
        title={t('signOut.title')}

        isLoading={step === 'flushing'}
        onPress={flushAndConfirm}
      />
      <ConfirmSheet
        isOpen={step === 'confirming'}
        onClose={() => setStep('idle')}
        title={t(isSynced ? 'signOut.confirmTitle' : 'signOut.unsyncedTitle')}
        message={isSynced ? t('signOut.message') : t('signOut.unsyncedEdits', { count: unsyncedCount })}
        confirmLabel={t(isSynced ? 'signOut.confirm' : 'signOut.discard')}
        isDestructive
        onConfirm={signOut}
      />
    </>
  );
}
