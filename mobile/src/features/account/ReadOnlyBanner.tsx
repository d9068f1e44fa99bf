export function ReadOnlyBanner(): null {
  return null;
}
