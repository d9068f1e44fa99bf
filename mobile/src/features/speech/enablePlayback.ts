import { setAudioModeAsync } from 'expo-audio';

/** Ends recording mode, and lets audio play on a silenced iPhone. */
export function enablePlayback(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
}
