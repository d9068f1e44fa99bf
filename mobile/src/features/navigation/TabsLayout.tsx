import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { CommonActions } from 'expo-router/react-navigation';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShouldAnimateOnMountContext, TabBar, useLatestCallback } from '../../components/ui';
import { OnboardingGate } from '../onboarding/OnboardingGate';
import { DeferredTab } from './DeferredTab';
import { renderScreenScope } from './renderScreenScope';
import { TabIdleListener } from './TabIdleListener';

const TABS = [
  { name: 'index', icon: House },
  { name: 'cv', icon: FileText },
  { name: 'jobs', icon: BriefcaseBusiness },
  { name: 'coach', icon: AudioLines },
  { name: 'me', icon: CircleUserRound },
] as const;

function AppTabBar({ state, descriptors }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const tabs = useMemo(() => TABS.map((tab) => ({ ...tab, label: t(`tabs.${tab.name}`) })), [t]);
  const selectedRoute = state.routes[state.index];
  const selectTab = useLatestCallback((name: string) => {
    const route = state.routes.find((candidate) => candidate.name === name);
    const navigation = selectedRoute && descriptors[selectedRoute.key]?.navigation;
    // `navigateToTab` queues its action, which would render the switch in a later task than the touch.
    navigation?.dispatchSync(CommonActions.navigate(name, route?.params));
  });
  return <TabBar tabs={tabs} selectedName={selectedRoute?.name} onSelect={selectTab} />;
}

function AppTabs(): ReactElement {
  const { t } = useTranslation(['common', 'cvStudio']);
  // One more tab mounts in each idle period, so that the first switch to it has nothing to mount.
  const [preloadedTabCount, setPreloadedTabCount] = useState(0);
  // Each change of the navigation state renders every navigator, so all routes are added to it at once.
  const isLazy = preloadedTabCount === 0;
  // The first tab mounts with the navigator, so that a launch does not start with a skeleton.
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
  }, []);

  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, options, children }) => (
          <DeferredTab
            title={options.title}
            shouldPreload={TABS.findIndex(({ name }) => name === route.name) < preloadedTabCount}
            shouldDefer={() => isMounted.current}
          >
            {renderScreenScope({ children })}
          </DeferredTab>
        )}
        tabBar={(props) => <AppTabBar {...props} />}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{ title: t(name === 'cv' ? 'cvStudio:title' : `tabs.${name}`), lazy: isLazy }}
          />
        ))}
      </Tabs>
      {preloadedTabCount < TABS.length && (
        <TabIdleListener onIdle={() => setPreloadedTabCount(preloadedTabCount + 1)} />
      )}
    </>
  );
}

export function TabsLayout(): ReactElement {
  return (
    <OnboardingGate>
      <ShouldAnimateOnMountContext value={false}>
        <AppTabs />
      </ShouldAnimateOnMountContext>
    </OnboardingGate>
  );
}
