import { createMp3Encoder } from 'wasm-media-encoders';
import { decodeWav } from './decodeWav.ts';
import type { EncodedAudio } from './speechTask.ts';

const encoder = await createMp3Encoder();

export function encodeMp3(wav: Buffer): EncodedAudio {
  const { sampleRate, sampleCount, blocks } = decodeWav(wav);
  encoder.configure({ sampleRate, channels: 1, bitrate: 48 });
  // The encoder reuses its output buffer, so each part is copied.
  const parts = Array.from(blocks, (samples) => encoder.encode([samples]).slice());
  return {
    mp3: Buffer.concat([...parts, encoder.finalize()]),
    durationMs: Math.round((1000 * sampleCount) / sampleRate),
  };
}
