import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Asks on mount, and notices a permission that the user grants in the system settings. */
export function useMicrophonePermission(): 'pending' | 'granted' | 'denied' {
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  useEffect(() => {
    requestRecordingPermissionsAsync().then(
      ({ granted }) => setIsGranted(granted),
      () => setIsGranted(false),
    );
    const subscription = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await getRecordingPermissionsAsync()).granted) setIsGranted(true);
    });
    return () => subscription.remove();
  }, []);

  if (isGranted === null) return 'pending';
  return isGranted ? 'granted' : 'denied';
}
