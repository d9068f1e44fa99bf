import { App } from '@kerteriz/mobile/src/App';
import { createApiClient } from '@kerteriz/mobile/src/services/api/apiClient';
import { replaceSession } from '@kerteriz/mobile/src/services/session/storedSession';
import { useAppFonts } from '@kerteriz/mobile/src/theme/useAppFonts';
import type { SignInResult } from '@kerteriz/shared/auth';
import { lazy, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { testApiUrl } from './apiUrl';
import { createDevServices } from './createDevServices';
import { DevPanel } from './DevPanel';
import { DevPanelButton } from './DevPanelButton';

const MAX_PHONE_WIDTH = 600;

const services = createDevServices();
const api = createApiClient(services);
const isDesktopBrowser = Platform.OS === 'web' && window.innerWidth > MAX_PHONE_WIDTH;
const isInPreviewFrame = Platform.OS === 'web' && window.parent !== window;
const Storybook = lazy(() => import('../.rnstorybook'));

/** The app beside (desktop) or under (phone) the panel with test logins and sign-in codes. */
export function DevRoot(): ReactElement | null {
  useAppFonts();
  const [view, setView] = useState<'app' | 'panel' | 'stories' | 'switchingAccount'>('app');
  // React can batch both view changes of a sign-in, so the key is what restarts the app.
  const [launchCount, setLaunchCount] = useState(0);

  async function signIn(email: string): Promise<void> {
    const { data } = await api.post<SignInResult>('/dev/test-logins', { email });
    setView('switchingAccount');
    await replaceSession(services, data);
    setLaunchCount((count) => count + 1);
    setView('app');
  }

  if (testApiUrl || isInPreviewFrame) return <App services={services} />;
  if (view === 'switchingAccount') return null;
  if (view === 'stories') {
    return (
      <View className="flex-1">
        <Storybook />
        <DevPanelButton onPress={() => setView('panel')} />
      </View>
    );
  }

  const panel = <DevPanel api={api} onSignIn={signIn} onOpenStories={() => setView('stories')} />;
  if (isDesktopBrowser) {
    return (
      <View className="flex-1 flex-row items-center justify-center gap-8 bg-border p-4">
        {/* A frame gives the app a phone-sized window, which sheets and layouts measure. */}
        <iframe
          key={launchCount}
          title="Kerteriz"
          src={location.href}
          className="h-full max-h-[864px] w-[410px] shrink-0 rounded-[44px] border-[10px] border-foreground bg-background pt-5"
        />
        <View className="max-h-full w-[340px] shrink overflow-hidden rounded-sheet">{panel}</View>
      </View>
    );
  }
  return (
    <View className="flex-1">
      <App key={launchCount} services={services} />
      {view === 'panel' && <View className="absolute inset-0 bg-background py-12">{panel}</View>}
      <DevPanelButton onPress={() => setView(view === 'panel' ? 'app' : 'panel')} />
    </View>
  );
}
