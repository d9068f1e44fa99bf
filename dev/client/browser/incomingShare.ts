import type { IncomingShare } from '@kerteriz/mobile/src/services/device/incomingShare';

let pendingText = globalThis.location ? new URLSearchParams(location.search).get('sharedText') : null;

/** Opening the preview with `?sharedText=…` stands in for sharing text from another app. */
export const browserIncomingShare: IncomingShare = {
  takeSharedText() {
    const text = pendingText;
    pendingText = null;
    return text;
  },
};
