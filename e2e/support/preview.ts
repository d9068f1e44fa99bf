/** PREVIEW_URL points the tests at a running `npm run dev`; otherwise they build and serve the preview. */
export const previewUrl = process.env.PREVIEW_URL ?? 'http://127.0.0.1:8099';
export const previewPort = Number(new URL(previewUrl).port);

export const PHONES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};
