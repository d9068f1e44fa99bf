import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

export interface IncomingShare {
  /** Returns the text that another app shared with this one, once, or null when there is none. */
  takeSharedText(): string | null;
}

// `useIncomingShare` is avoided because it fetches shared URLs.
export const deviceIncomingShare: IncomingShare = {
  takeSharedText() {
    const payloads = getSharedPayloads().filter(({ shareType }) => shareType === 'text' || shareType === 'url');
    clearSharedPayloads();
    return payloads.map((payload) => payload.value).join('\n') || null;
  },
};
