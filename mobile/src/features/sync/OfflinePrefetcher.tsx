export function OfflinePrefetcher(): null {
  return null;
}
