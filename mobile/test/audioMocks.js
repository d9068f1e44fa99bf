// The real module throws on import. Tests reach the one recorder and player through `jest.requireMock`.
jest.mock('expo-audio', () => {
  const permission = { granted: true, canAskAgain: true, status: 'granted' };
  const recorder = {
    uri: 'file:///cache/Audio/recording.m4a',
    prepareToRecordAsync: jest.fn(async () => undefined),
    record: jest.fn(),
    stop: jest.fn(async () => undefined),
    getStatus: jest.fn(() => ({ isRecording: true, durationMillis: 47_000, metering: -20 })),
  };
  const player = { replace: jest.fn(), play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(async () => undefined) };
  return {
    recorder,
    player,
    RecordingPresets: { HIGH_QUALITY: {} },
    getRecordingPermissionsAsync: jest.fn(async () => permission),
    requestRecordingPermissionsAsync: jest.fn(async () => permission),
    setAudioModeAsync: jest.fn(async () => undefined),
    useAudioRecorder: () => recorder,
    useAudioPlayer: () => player,
    useAudioPlayerStatus: () => ({ playing: false, currentTime: 0, error: null }),
  };
});

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(async () => undefined),
}));
