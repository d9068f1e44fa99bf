import type { Request, Response } from 'express';

const UNSATISFIABLE_RANGE = -1;

/** Sends an MP3 file, or the one byte range that the request asks for, as the iOS player requires. */
export function sendAudio(request: Request, response: Response, audio: Buffer): void {
  response.type('audio/mpeg').set({ 'Accept-Ranges': 'bytes', 'Cross-Origin-Resource-Policy': 'cross-origin' });
  const ranges = request.range(audio.length, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.status(416).set('Content-Range', `bytes */${audio.length}`).end();
    return;
  }
  const range = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  if (range) response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${audio.length}`);
  response.send(range ? audio.subarray(range.start, range.end + 1) : audio);
}
