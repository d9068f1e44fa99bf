import type { Language } from '@kerteriz/shared/locale';
import { Piscina } from 'piscina';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import type { EncodedAudio } from './encodeMp3.worker.ts';
import { prepareSpokenText } from './prepareSpokenText.ts';

export interface SpeechText {
  text: string;
  language: Language;
}

/** Bounds the uncompressed audio that one process holds, at about 3 MB per minute of speech. */
const MAX_CONCURRENT_SYNTHESES = 12;

const encoderPool = new Piscina<Uint8Array, EncodedAudio>({
  filename: new URL('./encodeMp3.worker.ts', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 10_000,
});
let activeCount = 0;

/** Synthesizes `text` and encodes it on a worker thread, or throws `coach_unavailable`. */
export async function synthesizeMp3(
  { speechSynthesizer, logger }: Dependencies,
  { text, language }: SpeechText,
): Promise<EncodedAudio> {
  if (!speechSynthesizer) throw new ApiError('coach_unavailable', 'Speech synthesis requires espeak-ng or TTS_URL');
  if (activeCount >= MAX_CONCURRENT_SYNTHESES) {
    throw new ApiError('coach_unavailable', `${activeCount} syntheses are already running`, { retryAfterSeconds: 5 });
  }
  activeCount += 1;
  try {
    return await encoderPool.run(await speechSynthesizer.synthesizeWav(prepareSpokenText(text, language), language));
  } catch (error) {
    logger.warn({ error }, 'speech synthesis failed');
    throw new ApiError('coach_unavailable', 'Speech synthesis failed');
  } finally {
    activeCount -= 1;
  }
}
