import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ActionRow } from '../../components/OnlineRow';
import { ConfirmSheet } from '../../components/ui';
import { useSession } from '../../services/session/SessionProvider';
import { useAccount } from '../../services/session/useAccount';
import { readPendingAnswers, usePendingAnswers } from '../interview/pendingAnswers';

/** Sends the queued edits, then signs out. It asks first when an edit or an interview answer is still unsent. */
export function SignOutRow(): ReactElement {
  const { t } = useTranslation('account');
  const { queue, flushQueue, draftStore } = useAccount();
  const signOut = useSession((session) => session.signOut);
  const pendingAnswerCount = usePendingAnswers().length;
  const unsyncedCount = useStore(queue, (state) => state.mutations.length) + pendingAnswerCount;
  const [step, setStep] = useState<'idle' | 'flushing' | 'confirming'>('idle');
  if (step === 'confirming' && unsyncedCount === 0) setStep('idle');

  async function flushAndSignOut(): Promise<void> {
    setStep('flushing');
    await flushQueue();
    if (queue.getState().mutations.length + readPendingAnswers(draftStore).length > 0) setStep('confirming');
    else await signOut();
  }

  return (
    <>
      <ActionRow
        icon={LogOut}
        title={t('signOut.title')}
        subtitle={t('signOut.hint')}
        isLoading={step === 'flushing'}
        onPress={flushAndSignOut}
      />
      <ConfirmSheet
        isOpen={step === 'confirming'}
        onClose={() => setStep('idle')}
        title={t('signOut.confirmTitle')}
        message={t('signOut.unsyncedEdits', { count: unsyncedCount })}
        confirmLabel={t('signOut.confirm')}
        isDestructive
        onConfirm={signOut}
      />
    </>
  );
}
