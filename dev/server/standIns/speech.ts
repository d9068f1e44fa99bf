import type { Environment } from '@kerteriz/backend/src/config/loadConfig.ts';
import { startSpeechServer } from '@kerteriz/backend/test/speechServer.ts';
import type { Localized } from '@kerteriz/shared/locale';
import { SAMPLE_ANSWERS } from '../seed/interviewAnswers.ts';
import type { StandIn } from './standIn.ts';

const SAMPLE_MARKS: Localized = {
  tr: '(Örnek döküm, sizin sözleriniz değil.)',
  en: '(Sample transcript, not your words.)',
};

/** With no `TRANSCRIPTION_URL`, serves transcripts that ignore the audio and say so. */
export async function startSpeechStandIn(environment: Environment): Promise<StandIn> {
  if (environment.TRANSCRIPTION_URL) return {};
  const server = await startSpeechServer();
  let requestCount = 0;
  server.setTranscriber(({ language }) => {
    const answers = SAMPLE_ANSWERS[language];
    return { text: `${SAMPLE_MARKS[language]} ${answers[requestCount++ % answers.length]}` };
  });
  return { environment: server.environment, close: server.close };
}
