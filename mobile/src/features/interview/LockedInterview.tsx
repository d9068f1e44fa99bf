import AudioLines from 'lucide-react-native/icons/audio-lines';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LockedView, UpgradeButton } from '../../components/LockedView';
import { Screen } from '../../components/Screen';

const BENEFITS = [
  { name: 'questions', icon: MessagesSquare },
  { name: 'verdict', icon: ListChecks },
  { name: 'delivery', icon: AudioLines },
] as const;
const WAVEFORM_HEIGHTS = [8, 16, 30, 22, 44, 56, 36, 20, 40, 52, 28, 12, 24, 46, 34, 18, 38, 26, 14, 32, 10, 6];
const PLAYED_BAR_COUNT = 13;

export function LockedInterview({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation('interview');
  return (
    <Screen title={t('title')} footer={<UpgradeButton feature="mockInterview" />}>
      <LockedView
        feature="mockInterview"
        title={t('locked.title')}
        benefits={BENEFITS.map(({ name, icon }) => ({
          icon,
          title: t(`locked.${name}.title`),
          subtitle: t(`locked.${name}.subtitle`),
        }))}
        preview={
          <View className="flex-row items-center justify-between py-2">
            {WAVEFORM_HEIGHTS.map((height, index) => (
              <View
                key={height}
                className={`w-1.5 rounded-full ${index < PLAYED_BAR_COUNT ? 'bg-primary' : 'bg-secondary'}`}
                style={{ height }}
              />
            ))}
          </View>
        }
      />
      {children}
    </Screen>
  );
}
