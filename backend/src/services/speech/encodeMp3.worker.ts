import { createMp3Encoder } from 'wasm-media-encoders';
import { decodeWav } from './decodeWav.ts';

export interface EncodedAudio {
  mp3: Uint8Array;
  durationMs: number;
}

const encoder = await createMp3Encoder();

export default function encodeMp3(wav: ArrayBuffer): EncodedAudio {
  const { sampleRate, sampleCount, blocks } = decodeWav(Buffer.from(wav));
  encoder.configure({ sampleRate, channels: 1, bitrate: 48 });
  // The encoder reuses its output buffer, so each part is copied.
  const parts = Array.from(blocks, (samples) => encoder.encode([samples]).slice());
  // Frees the uncompressed audio now; this thread allocates too few objects to trigger a collection.
  wav.transfer(0);
  return {
    mp3: Buffer.concat([...parts, encoder.finalize()]),
    durationMs: Math.round((1000 * sampleCount) / sampleRate),
  };
}
