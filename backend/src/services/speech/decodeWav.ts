export interface PcmAudio {
  sampleRate: number;
  /** The first channel, from −1 to 1. */
  samples: Float32Array;
}

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;

/** A streamed file declares a placeholder length, so a chunk may end with the file. */
function getChunk(wav: Buffer, chunkId: string): Buffer {
  let offset = RIFF_HEADER_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= wav.length) {
    const start = offset + CHUNK_HEADER_BYTES;
    const byteCount = wav.readUInt32LE(offset + 4);
    if (wav.toString('latin1', offset, offset + 4) === chunkId) return wav.subarray(start, start + byteCount);
    offset = start + byteCount + (byteCount % 2);
  }
  throw new Error(`wav has no "${chunkId}" chunk`);
}

export function decodeWav(wav: Buffer): PcmAudio {
  const format = getChunk(wav, 'fmt ');
  const bitsPerSample = format.readUInt16LE(14);
  if (bitsPerSample !== 16) throw new Error(`wav has ${bitsPerSample} bits per sample, expected 16`);

  const data = getChunk(wav, 'data');
  const frameBytes = format.readUInt16LE(12);
  const samples = new Float32Array(Math.floor(data.length / frameBytes));
  for (let index = 0; index < samples.length; index += 1)
    samples[index] = data.readInt16LE(index * frameBytes) / 0x8000;
  return { sampleRate: format.readUInt32LE(4), samples };
}
