import type { Environment } from '@kerteriz/backend/src/config/loadConfig.ts';
import { startSpeechServer } from '@kerteriz/backend/test/speechServer.ts';
import type { Localized } from '@kerteriz/shared/locale';
import { SAMPLE_ANSWERS } from '../seed/interviewAnswers.ts';
import type { StandIn } from './standIn.ts';

const SAMPLE_PREFIXES: Localized = {
  tr: 'Örnek döküm:',
  en: 'Sample transcript:',
};

/** Serves transcripts that ignore the audio and say so in every sentence, because verdicts quote single ones. */
export async function startSpeechStandIn(environment: Environment): Promise<StandIn> {
  if (environment.TRANSCRIPTION_URL) return {};
  const server = await startSpeechServer();
  let requestCount = 0;
  server.setTranscriber(({ language }) => {
    const answers = SAMPLE_ANSWERS[language];
    const sentences = answers[requestCount++ % answers.length]?.split('. ') ?? [];
    return { text: sentences.map((sentence) => `${SAMPLE_PREFIXES[language]} ${sentence}`).join('. ') };
  });
  return { environment: server.environment, close: server.close };
}
