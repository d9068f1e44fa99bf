import { App } from '@kerteriz/mobile/src/App';
import { Text } from '@kerteriz/mobile/src/components/ui';
import { createApiClient } from '@kerteriz/mobile/src/services/api/apiClient';
import { replaceSession } from '@kerteriz/mobile/src/services/session/storedSession';
import { useAppFonts } from '@kerteriz/mobile/src/theme/useAppFonts';
import type { SignInResult } from '@kerteriz/shared/auth';
import { lazy, useState, type ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { testApiUrl } from './apiUrl';
import { createDevServices } from './createDevServices';
import { DevPanel } from './DevPanel';

const MAX_PHONE_WIDTH = 600;

const services = createDevServices();
const api = createApiClient(services);
const isDesktopBrowser = Platform.OS === 'web' && window.innerWidth > MAX_PHONE_WIDTH;
const Storybook = lazy(() => import('../.rnstorybook'));

/** The app beside (desktop) or under (phone) the panel with test logins and sign-in codes. */
export function DevRoot(): ReactElement | null {
  useAppFonts();
  const [view, setView] = useState<'app' | 'panel' | 'stories' | 'switchingAccount'>('app');

  async function signIn(email: string): Promise<void> {
    const { data } = await api.post<SignInResult>('/dev/test-logins', { email });
    setView('switchingAccount');
    await replaceSession(services, data);
    setView('app');
  }

  if (testApiUrl) return <App services={services} />;
  if (view === 'switchingAccount') return null;
  if (view === 'stories') return <Storybook />;

  const panel = <DevPanel api={api} onSignIn={signIn} onOpenStories={() => setView('stories')} />;
  if (isDesktopBrowser) {
    return (
      <View className="flex-1 flex-row items-center justify-center gap-8 bg-border p-4">
        {/* A frame gives the app a phone-sized window, which sheets and layouts measure. */}
        <iframe
          title="Kerteriz"
          src={location.href}
          className="h-full max-h-[844px] w-[390px] shrink-0 rounded-sheet bg-background"
        />
        <View className="max-h-full w-[340px] shrink overflow-hidden rounded-sheet">{panel}</View>
      </View>
    );
  }
  return (
    <View className="flex-1">
      <App services={services} />
      {view === 'panel' && <View className="absolute inset-0 bg-background py-12">{panel}</View>}
      <Pressable
        role="button"
        aria-label="Dev panel"
        hitSlop={8}
        className="absolute right-0 top-1/3 rounded-l-tile bg-foreground px-1 py-2"
        onPress={() => setView(view === 'panel' ? 'app' : 'panel')}
      >
        <Text variant="caption" color="primary">
          {'D\nE\nV'}
        </Text>
      </Pressable>
    </View>
  );
}
