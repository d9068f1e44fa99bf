import { setTimeout as sleep } from 'node:timers/promises';
import type { Language } from '@kerteriz/shared/locale';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import type { EncodedAudio } from '../../providers/speech/speechTask.ts';
import { prepareSpokenText } from './prepareSpokenText.ts';

export interface SpeechText {
  text: string;
  language: Language;
}

/** Bounds the uncompressed audio that one process holds, at about 3 MB per minute of speech. */
const MAX_CONCURRENT_SYNTHESES = 2;
const MAX_QUEUE_WAIT_MS = 15_000;
const POLL_INTERVAL_MS = 50;

let activeCount = 0;

/** Synthesizes `text` within the concurrency limit, or throws `coach_unavailable`. */
export async function synthesizeMp3(
  { speechSynthesizer, logger }: Dependencies,
  { text, language }: SpeechText,
): Promise<EncodedAudio> {
  if (!speechSynthesizer) throw new ApiError('coach_unavailable', 'Speech synthesis requires espeak-ng or TTS_URL');
  for (let waitedMs = 0; activeCount >= MAX_CONCURRENT_SYNTHESES; waitedMs += POLL_INTERVAL_MS) {
    if (waitedMs >= MAX_QUEUE_WAIT_MS) throw new ApiError('coach_unavailable', `Synthesis was busy for ${waitedMs} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
  activeCount += 1;
  try {
    return await speechSynthesizer.synthesizeMp3(prepareSpokenText(text, language), language);
  } catch (error) {
    logger.warn({ error }, 'speech synthesis failed');
    throw new ApiError('coach_unavailable', 'Speech synthesis failed');
  } finally {
    activeCount -= 1;
  }
}
