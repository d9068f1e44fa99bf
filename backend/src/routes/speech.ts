import type { Dependencies } from '../dependencies.ts';
import { sendAudio } from '../services/speech/sendAudio.ts';
import { assertValidSignature, signatureQuerySchema } from '../services/speech/signedPaths.ts';
import { readClipAudio } from '../services/speech/speechClips.ts';
import { definePublicRoute, type Route } from './defineRoute.ts';
import { idParamsSchema } from './entityRoutes.ts';

export function defineSignedAudioRoute(
  path: string,
  readAudio: (dependencies: Dependencies, id: string) => Promise<Buffer>,
): Route {
  return definePublicRoute({
    method: 'get',
    path,
    summary: 'Sends synthesized speech to the holder of a signed URL, with range support.',
    params: idParamsSchema,
    query: signatureQuerySchema,
    async handle(dependencies, { params, query, request, response }) {
      assertValidSignature(dependencies, request.path, query);
      sendAudio(request, response, await readAudio(dependencies, params.id));
    },
  });
}

export const speechRoutes = [defineSignedAudioRoute('/speech-clips/:id/audio.mp3', readClipAudio)];
