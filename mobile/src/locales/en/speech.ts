import type * as tr from '../tr';

export const speech: typeof tr.speech = {
  pause: 'Pause',
  preparing: 'Preparing the audio…',
  failed: 'The audio did not load. Try again.',
};
