import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui';
import { useIsOnline } from '../../services/connectivity';
import { useServices } from '../../services/services';
import { useAccount } from '../../services/session/useAccount';
import { usePendingAnswers, type PendingAnswer } from './pendingAnswers';
import { uploadAnswer } from './uploadAnswer';

const MAX_RETRY_DELAY_MS = 30_000;

function getRetryDelayMs(failureCount: number): number {
  return failureCount === 0 ? 0 : Math.min(MAX_RETRY_DELAY_MS, 500 * 2 ** failureCount);
}

/** Uploads finished answers one at a time, on any screen. After a failure it waits and moves to the next answer. */
export function AnswerUploader(): null {
  const { t } = useTranslation('interview');
  const showToast = useToast();
  const account = useAccount();
  const { files } = useServices();
  const isOnline = useIsOnline();
  const pendingAnswers = usePendingAnswers();
  const [{ isUploading, failureCount }, setProgress] = useState({ isUploading: false, failureCount: 0 });
  const nextAnswer = pendingAnswers[failureCount % pendingAnswers.length];

  const runUpload = useEffectEvent(async (pending: PendingAnswer) => {
    setProgress({ isUploading: true, failureCount });
    const outcome = await uploadAnswer(account, files, pending).catch(() => 'failed');
    if (outcome === 'rejected') showToast(t('question.rejected'));
    setProgress({ isUploading: false, failureCount: outcome === 'failed' ? failureCount + 1 : 0 });
  });

  useEffect(() => {
    if (!nextAnswer || !isOnline || isUploading) return;
    const timer = setTimeout(() => void runUpload(nextAnswer), getRetryDelayMs(failureCount));
    return () => clearTimeout(timer);
  }, [nextAnswer, isOnline, isUploading, failureCount]);
  return null;
}
