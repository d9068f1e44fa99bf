export function UpgradeSheet(): null {
  return null;
}
