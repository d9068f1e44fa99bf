import { idSchema } from '@kerteriz/shared/api';
import { z } from 'zod';
import { sendAudio } from '../services/speech/sendAudio.ts';
import { assertValidSignature, signatureQuerySchema } from '../services/speech/signedPaths.ts';
import { readClipAudio } from '../services/speech/speechClips.ts';
import { definePublicRoute } from './defineRoute.ts';

export const speechRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/speech-clips/:id/audio.mp3',
    summary: 'Sends synthesized speech to the holder of a signed URL, with range support.',
    params: z.object({ id: idSchema }),
    query: signatureQuerySchema,
    async handle(dependencies, { params, query, request, response }) {
      assertValidSignature(dependencies, request.path, query);
      sendAudio(request, response, await readClipAudio(dependencies, params.id));
    },
  }),
];
