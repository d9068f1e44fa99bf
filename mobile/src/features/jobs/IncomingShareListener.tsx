import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/services';
import { useOnboardingProfile } from '../onboarding/queries';
import { NEW_POSTING_PATH } from './redirectSystemPath';
import { useSharedText } from './useSharedText';

/** Takes text that another app shared, and opens the new posting screen once the user has finished onboarding. */
export function IncomingShareListener(): null {
  const { incomingShare } = useServices();
  const [sharedText, setSharedText] = useSharedText();
  const pathname = usePathname();
  const isOnboarded = Boolean(useOnboardingProfile().data) && !pathname.startsWith('/onboarding');

  useEffect(() => {
    function storeSharedText(): void {
      const text = incomingShare.takeSharedText();
      if (text) setSharedText(text);
    }
    storeSharedText();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') storeSharedText();
    });
    return () => subscription.remove();
  }, [incomingShare, setSharedText]);

  useEffect(() => {
    if (sharedText && isOnboarded && pathname !== NEW_POSTING_PATH) router.navigate(NEW_POSTING_PATH);
  }, [sharedText, isOnboarded, pathname]);
  return null;
}
