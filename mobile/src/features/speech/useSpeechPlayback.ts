import type { SpeechAudio } from '@kerteriz/shared/speech';
import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useOnlineAction } from '../../services/api/useOnlineAction';
import { useServices } from '../../services/services';
import { enablePlayback } from './enablePlayback';

export type PlaybackState = 'idle' | 'loading' | 'playing' | 'paused' | 'failed';

interface SpeechPlayback {
  state: PlaybackState;
  positionMs: number;
  durationMs: number;
  togglePlayback: () => void;
}

const STATUS_INTERVAL_MS = 250;

/** Plays the audio that `POST requestPath` returns. The first press asks for it, so its signed URL is fresh. */
export function useSpeechPlayback(requestPath: string): SpeechPlayback {
  const { apiUrl } = useServices();
  const player = useAudioPlayer(null, { updateInterval: STATUS_INTERVAL_MS });
  const status = useAudioPlayerStatus(player);
  const request = useOnlineAction(
    async (api) => {
      await enablePlayback();
      return (await api.post<SpeechAudio>(requestPath, {})).data;
    },
    ({ path }) => {
      player.replace({ uri: apiUrl + path });
      player.play();
    },
  );
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused && status.playing) player.pause();
  }, [isFocused, status.playing, player]);

  const durationMs = request.data?.durationMs ?? 0;
  const positionMs = Math.min(1000 * status.currentTime, durationMs);

  function getState(): PlaybackState {
    if (request.isPending) return 'loading';
    if (request.error || status.error) return 'failed';
    if (!request.data) return 'idle';
    return status.playing ? 'playing' : 'paused';
  }

  async function resumePlayback(): Promise<void> {
    await enablePlayback();
    if (positionMs >= durationMs - STATUS_INTERVAL_MS) await player.seekTo(0);
    player.play();
  }

  const state = getState();
  const togglePlayback = (): void => {
    if (state === 'playing') player.pause();
    else if (state === 'paused') void resumePlayback();
    else request.run();
  };
  return { state, positionMs, durationMs, togglePlayback };
}
