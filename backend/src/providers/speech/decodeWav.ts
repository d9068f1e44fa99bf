interface PcmAudio {
  sampleRate: number;
  sampleCount: number;
  /** The first channel, from −1 to 1. Each block overwrites the one before it. */
  blocks: Iterable<Float32Array>;
}

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const BLOCK_SAMPLE_COUNT = 16_384;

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

function* readBlocks(data: Buffer, frameBytes: number, sampleCount: number): Iterable<Float32Array> {
  const buffer = new Float32Array(BLOCK_SAMPLE_COUNT);
  for (let start = 0; start < sampleCount; start += BLOCK_SAMPLE_COUNT) {
    const block = buffer.subarray(0, sampleCount - start);
    for (const index of block.keys()) block[index] = data.readInt16LE((start + index) * frameBytes) / 0x8000;
    yield block;
  }
}

export function decodeWav(wav: Buffer): PcmAudio {
  const format = getChunk(wav, 'fmt ');
  const bitsPerSample = format.readUInt16LE(14);
  if (bitsPerSample !== 16) throw new Error(`wav has ${bitsPerSample} bits per sample, expected 16`);

  const data = getChunk(wav, 'data');
  const frameBytes = 2 * Math.max(1, format.readUInt16LE(2));
  const sampleCount = Math.floor(data.length / frameBytes);
  return { sampleRate: format.readUInt32LE(4), sampleCount, blocks: readBlocks(data, frameBytes, sampleCount) };
}
