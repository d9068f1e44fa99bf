import { createMp3Encoder } from 'wasm-media-encoders';
import { decodeWav } from './decodeWav.ts';

export interface EncodedAudio {
  mp3: Uint8Array;
  durationMs: number;
}

/** Encoding in blocks keeps the WebAssembly heap small, which never shrinks. */
const BLOCK_SAMPLE_COUNT = 65_536;
const encoder = await createMp3Encoder();

export default function encodeMp3(wav: Uint8Array): EncodedAudio {
  const { sampleRate, samples } = decodeWav(Buffer.from(wav.buffer, wav.byteOffset, wav.byteLength));
  encoder.configure({ sampleRate, channels: 1, bitrate: 48 });
  const blocks: Uint8Array[] = [];
  for (let start = 0; start < samples.length; start += BLOCK_SAMPLE_COUNT) {
    // The encoder reuses its output buffer, so each block is copied.
    blocks.push(encoder.encode([samples.subarray(start, start + BLOCK_SAMPLE_COUNT)]).slice());
  }
  return {
    mp3: Buffer.concat([...blocks, encoder.finalize()]),
    durationMs: Math.round((1000 * samples.length) / sampleRate),
  };
}
