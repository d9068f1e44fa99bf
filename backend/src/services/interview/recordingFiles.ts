import { Readable } from 'node:stream';
import { parseStream } from 'music-metadata';
import { ApiError } from '../../errors.ts';
import { RECORDING_MIME_TYPES, type RecordingFormat } from '../../providers/transcriber.ts';

/** The parser runs on the main thread, so it reads only the start of a file. */
const MAX_PARSED_BYTES = 64 * 1024;

const SIGNATURES: { format: RecordingFormat; offset: number; bytes: string }[] = [
  { format: 'm4a', offset: 4, bytes: 'ftyp' },
  { format: 'webm', offset: 0, bytes: '\x1a\x45\xdf\xa3' },
  { format: 'wav', offset: 8, bytes: 'WAVE' },
];

/** Reads the container from the content, because recorders name their files inconsistently. */
export function detectRecordingFormat(audio: Buffer): RecordingFormat {
  const signature = SIGNATURES.find(
    ({ offset, bytes }) => audio.toString('latin1', offset, offset + bytes.length) === bytes,
  );
  if (!signature) throw new ApiError('validation_failed', 'file must be M4A, WebM or WAV audio', { field: 'file' });
  return signature.format;
}

/** Returns null when the start of the file does not state its duration. */
export async function readDurationMs(audio: Buffer, format: RecordingFormat): Promise<number | null> {
  const fileInfo = { mimeType: RECORDING_MIME_TYPES[format], size: audio.length };
  const head = Readable.from([audio.subarray(0, MAX_PARSED_BYTES)], { objectMode: false });
  const metadata = await parseStream(head, fileInfo).catch(() => null);
  const durationMs = Math.round(1000 * (metadata?.format.duration ?? 0));
  return Number.isSafeInteger(durationMs) && durationMs > 0 ? durationMs : null;
}
