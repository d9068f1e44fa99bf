import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../../components/ui';
import { OnboardingGate } from '../onboarding/OnboardingGate';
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
  function selectTab(name: string): void {
    const route = state.routes.find((candidate) => candidate.name === name);
    if (route) navigateToTab(route.key);
  }
  return (
    <TabBar
      tabs={TABS.map((tab) => ({ ...tab, label: t(`tabs.${tab.name}`) }))}
      selectedName={state.routes[state.index]?.name}
      onSelect={selectTab}
    />
  );
}

export function TabsLayout(): ReactElement {
  // One more tab mounts in each idle period, so that the first switch to it has nothing to mount.
  const [preloadedTabCount, setPreloadedTabCount] = useState(0);
  return (
    <OnboardingGate>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenScope}
        tabBar={(props) => <AppTabBar {...props} />}
      >
        {TABS.map(({ name }, index) => (
          <Tabs.Screen key={name} name={name} options={{ lazy: index >= preloadedTabCount }} />
        ))}
      </Tabs>
      {preloadedTabCount < TABS.length && (
        <TabIdleListener onIdle={() => setPreloadedTabCount(preloadedTabCount + 1)} />
      )}
    </OnboardingGate>
  );
}
