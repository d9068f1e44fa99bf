import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * Runs `onBack` instead of the default action of Android back while the screen is focused. The latest listener has
 * priority, so a new `onBack` does not subscribe again: it would take the event from an open sheet.
 */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isEnabled = useIsFocused() && onBack !== undefined;
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
