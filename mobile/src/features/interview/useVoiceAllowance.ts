import { getMonthlyLimit, type Usage } from '@kerteriz/shared/plans';
import { useCapabilities, useUsage, useUser } from '../../services/api/accountQueries';

export interface VoiceAllowance {
  /** False when the backend has no transcription server. */
  isOffered: boolean;
  limit: number;
  remainingCount: number;
  usage: Usage | undefined;
}

export function useVoiceAllowance(): VoiceAllowance {
  const limit = getMonthlyLimit(useUser().plan, 'voiceMocks');
  const usage = useUsage().data;
  const isOffered = useCapabilities().data?.hasTranscription ?? false;
  return { isOffered, limit, usage, remainingCount: Math.max(0, limit - (usage?.voiceMocks ?? 0)) };
}
