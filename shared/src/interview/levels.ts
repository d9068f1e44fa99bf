/** One reading of the recorder's level meter. */
export interface LevelSample {
  timeMs: number;
  /** In dBFS, from −160 to 0. */
  decibels: number;
}

const LONG_PAUSE_MS = 3000;
const SILENCE_DECIBELS = -55;
const LOUD_DECIBELS = -10;
/** A sample this far below the speaker's own level is silence, which adapts to the microphone and the room. */
const SPEECH_RANGE_DECIBELS = 18;
const SPEECH_LEVEL_PERCENTILE = 0.95;

/** Maps a meter reading to the range 0 to 1. */
export function normalizeLevel(decibels: number): number {
  return Math.min(1, Math.max(0, (decibels - SILENCE_DECIBELS) / (LOUD_DECIBELS - SILENCE_DECIBELS)));
}

/** Counts silences of at least `LONG_PAUSE_MS` between the first and the last sound. */
export function countLongPauses(samples: LevelSample[]): number {
  const levels = samples.map((sample) => sample.decibels).sort((first, second) => first - second);
  const speechLevel = levels[Math.floor(levels.length * SPEECH_LEVEL_PERCENTILE)] ?? SILENCE_DECIBELS;
  const threshold = Math.max(SILENCE_DECIBELS, speechLevel - SPEECH_RANGE_DECIBELS);
  const speechTimes = samples.filter((sample) => sample.decibels > threshold).map((sample) => sample.timeMs);
  return speechTimes.filter((timeMs, index) => timeMs - (speechTimes[index - 1] ?? timeMs) >= LONG_PAUSE_MS).length;
}
