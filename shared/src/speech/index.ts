import { z } from 'zod';

export const speechAudioSchema = z.object({
  /** A signed, expiring address of an MP3 file that needs no bearer token. */
  url: z.string(),
  /** `url` relative to the API's address. */
  path: z.string(),
  durationMs: z.int(),
});
export type SpeechAudio = z.infer<typeof speechAudioSchema>;

/** Returns `1:05` for a `durationMs` of 65,000. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
