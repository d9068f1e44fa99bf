import { readFileSync } from 'node:fs';
import { createEncoder } from 'wasm-media-encoders';
import { decodeWav } from './decodeWav.ts';
import type { EncodedAudio } from './speechTask.ts';

// `createMp3Encoder` would fetch a data URL, which loads Node's HTTP client into this process.
const encoderBinary = readFileSync(new URL(import.meta.resolve('wasm-media-encoders/wasm/mp3')));
const encoder = await createEncoder('audio/mpeg', encoderBinary);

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
