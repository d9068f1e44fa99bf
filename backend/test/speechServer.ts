import type { Language } from '@kerteriz/shared/locale';
import express from 'express';
import multer from 'multer';
import type { Environment } from '../src/config/loadConfig.ts';
import { buildWav } from './factories/speech.ts';
import { startLoopbackServer } from './loopbackServer.ts';

interface TranscriptionRequest {
  model: string;
  language: Language;
  response_format: string;
  fileName: string | undefined;
}

type TranscriptionReply = { text: string } | { status: number };
type TranscriptionHandler = (request: TranscriptionRequest) => TranscriptionReply | Promise<TranscriptionReply>;

interface SpeechServer {
  /** Ends in `/v1`. */
  url: string;
  /** Configures transcription only; set `TTS_URL` to `url` for synthesis. */
  environment: Environment;
  setTranscriber(handler: TranscriptionHandler): void;
  setSynthesisStatus(status: number): void;
  close(): Promise<void>;
}

/** An OpenAI-compatible speech server on loopback. Its errors are plain text, like those of whisper.cpp. */
export async function startSpeechServer(): Promise<SpeechServer> {
  let handleTranscription: TranscriptionHandler = () => ({ text: '' });
  let synthesisStatus = 200;
  const app = express()
    .post('/v1/audio/transcriptions', multer().single('file'), async (request, response) => {
      const reply = await handleTranscription({ ...request.body, fileName: request.file?.originalname });
      if ('status' in reply) response.sendStatus(reply.status);
      else response.json(reply);
    })
    .post('/v1/audio/speech', (_request, response) => {
      if (synthesisStatus === 200) response.type('audio/wav').send(buildWav(2));
      else response.sendStatus(synthesisStatus);
    });
  const { url: origin, close } = await startLoopbackServer(app);
  const url = `${origin}/v1`;

  return {
    url,
    environment: { TRANSCRIPTION_URL: url, TRANSCRIPTION_MODEL: 'stand-in' },
    setTranscriber(handler) {
      handleTranscription = handler;
    },
    setSynthesisStatus(status) {
      synthesisStatus = status;
    },
    close,
  };
}
