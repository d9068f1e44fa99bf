export function CvPrefetcher(): null {
  return null;
}
