import { MIN_POSTING_LENGTH } from '@kerteriz/shared/jobs';

export interface PostingValues {
  postingText: string;
  sourceUrl: string;
}

const OUTER_URL_PATTERN = /^https?:\/\/\S+|\shttps?:\/\/\S+$/i;
/** Job apps share a link with one line such as "Check out this job at …", which is not the posting. */
const MAX_SHARE_CAPTION_LENGTH = 4 * MIN_POSTING_LENGTH;

/** Separates pasted or shared text from the link that starts or ends it. */
export function splitIncomingText(incomingText: string): PostingValues {
  const text = incomingText.trim();
  const sourceUrl = OUTER_URL_PATTERN.exec(text)?.[0].trim() ?? '';
  const postingText = text.replace(OUTER_URL_PATTERN, '').trim();
  const isCaption = sourceUrl !== '' && postingText.length <= MAX_SHARE_CAPTION_LENGTH && !postingText.includes('\n');
  return { postingText: isCaption ? '' : postingText, sourceUrl };
}
