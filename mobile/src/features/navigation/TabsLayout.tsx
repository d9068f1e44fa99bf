import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar, useLatestCallback } from '../../components/ui';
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

function AppTabBar({ state, navigateToTab }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const tabs = useMemo(() => TABS.map((tab) => ({ ...tab, label: t(`tabs.${tab.name}`) })), [t]);
  const selectTab = useLatestCallback((name: string) => {
    const route = state.routes.find((candidate) => candidate.name === name);
    if (route) navigateToTab(route.key);
  });
  return <TabBar tabs={tabs} selectedName={state.routes[state.index]?.name} onSelect={selectTab} />;
}

function AppTabs(): ReactElement {
  const { t } = useTranslation(['common', 'cvStudio']);
  // One more tab mounts in each idle period, so that the first switch to it has nothing to mount.
  const [preloadedTabCount, setPreloadedTabCount] = useState(0);
  // The first tab mounts with the navigator, so that a launch does not start with a skeleton.
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
  }, []);

  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ options, children }) => (
          <DeferredTab title={options.title} shouldDefer={() => isMounted.current}>
            {renderScreenScope({ children })}
          </DeferredTab>
        )}
        tabBar={(props) => <AppTabBar {...props} />}
      >
        {TABS.map(({ name }, index) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{ title: t(name === 'cv' ? 'cvStudio:title' : `tabs.${name}`), lazy: index >= preloadedTabCount }}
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
      <AppTabs />
    </OnboardingGate>
  );
}
