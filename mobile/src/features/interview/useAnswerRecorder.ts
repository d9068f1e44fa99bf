import { countLongPauses, MAX_ANSWER_DURATION_MS, normalizeLevel, type LevelSample } from '@kerteriz/shared/interview';
import { RecordingPresets, setAudioModeAsync, useAudioRecorder, type AudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { playHaptic } from '../../components/ui';
import type { FileService, LocalFile } from '../../services/device/files';
import { generateId } from '../../services/generateId';
import { useServices } from '../../services/services';
import { MOTION } from '../../theme';
import type { RecordedAnswer } from './pendingAnswers';
import { stopSpeaking } from './useSpokenQuestion';

/** `paused` results from a system interruption, such as an incoming call. */
type RecorderState = 'idle' | 'recording' | 'paused' | 'failed';

export interface AnswerRecorder {
  state: RecorderState;
  elapsedSeconds: number;
  level: SharedValue<number>;
  startRecording: () => void;
  resumeRecording: () => void;
  discardRecording: () => void;
  finishRecording: () => void;
}

const METERING_INTERVAL_MS = 100;
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

function describeRecording(uri: string | null): LocalFile {
  if (!uri) throw new Error('recorder.uri is empty');
  return { uri, name: `answer-${generateId()}.m4a`, mimeType: 'audio/mp4' };
}

async function stopAndDeleteRecording(recorder: AudioRecorder, files: FileService): Promise<void> {
  try {
    const { uri } = recorder;
    await recorder.stop().finally(() => files.deleteFile(describeRecording(uri)));
  } catch {
    // A recorder that never started, or that is already released, has nothing to stop.
  }
}

export function useAnswerRecorder(onRecorded: (answer: RecordedAnswer) => void): AnswerRecorder {
  const { files } = useServices();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [state, setState] = useState<RecorderState>('idle');
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const level = useSharedValue(0);
  const samples = useRef<LevelSample[]>([]);
  // Updated synchronously, whereas `state` changes with the next render.
  const phase = useRef<RecorderState | 'transition'>('idle');

  /** Ignores a press while the recorder is still starting or stopping. */
  async function runTransition(nextState: RecorderState, transition: () => Promise<void> | void): Promise<void> {
    if (phase.current === 'transition') return;
    phase.current = 'transition';
    try {
      await transition();
      phase.current = nextState;
    } catch {
      await stopAndDeleteRecording(recorder, files);
      phase.current = 'failed';
    }
    setState(phase.current);
    level.set(withTiming(0, MOTION.sheet));
  }

  async function startRecorder(): Promise<void> {
    playHaptic('record');
    await stopSpeaking();
    await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: true });
    await recorder.prepareToRecordAsync();
    samples.current = [];
    setElapsedSeconds(0);
    recorder.record();
  }

  async function saveRecording(): Promise<void> {
    const durationMs = Math.max(1, Math.round(recorder.getStatus().durationMillis));
    await recorder.stop();
    const file = await files.persistFile(describeRecording(recorder.uri));
    playHaptic('accept');
    onRecorded({ file, durationMs, longPauseCount: countLongPauses(samples.current) });
  }

  const readMeter = useEffectEvent(() => {
    if (phase.current !== 'recording') return;
    const { isRecording, durationMillis, metering } = recorder.getStatus();
    const decibels = isRecording ? metering : undefined;
    if (decibels !== undefined) samples.current.push({ timeMs: durationMillis, decibels });
    level.set(withTiming(normalizeLevel(decibels ?? -Infinity), MOTION.transition));
    setState(isRecording ? 'recording' : 'paused');
    setElapsedSeconds(Math.floor(durationMillis / 1000));
    if (durationMillis >= MAX_ANSWER_DURATION_MS) void runTransition('idle', saveRecording);
  });

  const isActive = state === 'recording' || state === 'paused';
  useEffect(() => {
    if (!isActive) return;
    const timer = setInterval(readMeter, METERING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive]);

  // A layout effect's cleanup runs before expo-audio releases the recorder.
  const deleteUnfinishedRecording = useEffectEvent(() => {
    if (phase.current === 'recording') void stopAndDeleteRecording(recorder, files);
  });
  useLayoutEffect(() => () => deleteUnfinishedRecording(), []);

  return {
    state,
    elapsedSeconds,
    level,
    startRecording: () => void runTransition('recording', startRecorder),
    resumeRecording: () => void runTransition('recording', () => recorder.record()),
    discardRecording: () => void runTransition('idle', () => stopAndDeleteRecording(recorder, files)),
    finishRecording: () => void runTransition('idle', saveRecording),
  };
}
