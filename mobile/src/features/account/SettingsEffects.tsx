export function SettingsEffects(): null {
  return null;
}
