import type { AuthPrompt } from '@kerteriz/mobile/src/services/device/authPrompt';

/** Leaves the preview for the authorization URL. The redirect back then acts as a deep link on a cold start. */
export const promptInSameWindow: AuthPrompt = async (request, discovery) => {
  location.assign(await request.makeAuthUrlAsync(discovery));
  return { type: 'dismiss' };
};
