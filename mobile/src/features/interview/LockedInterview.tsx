import AudioLines from 'lucide-react-native/icons/audio-lines';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LockedView, UpgradeButton } from '../../components/LockedView';
import { Screen } from '../../components/Screen';
import { PreviewBars } from '../../components/ui';

const BENEFITS = [
  { name: 'questions', icon: MessagesSquare },
  { name: 'verdict', icon: ListChecks },
  { name: 'delivery', icon: AudioLines },
] as const;
const WAVEFORM_HEIGHTS = [8, 16, 30, 22, 44, 56, 36, 20, 40, 52, 28, 12, 24, 46, 34, 18, 38, 26, 14, 32, 10, 6];
const PLAYED_BAR_COUNT = 13;
const WAVEFORM_BARS = WAVEFORM_HEIGHTS.map((height, index) => ({
  height,
  offset: (Math.max(...WAVEFORM_HEIGHTS) - height) / 2,
  isHighlighted: index < PLAYED_BAR_COUNT,
}));

export function LockedInterview({
  headerActions,
  children,
}: {
  headerActions?: ReactNode;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation('interview');
  return (
    <Screen title={t('title')} headerActions={headerActions} footer={<UpgradeButton feature="mockInterview" />}>
      <LockedView
        feature="mockInterview"
        title={t('locked.title')}
        benefits={BENEFITS.map(({ name, icon }) => ({ icon, ...t(`locked.${name}`, { returnObjects: true }) }))}
        preview={<PreviewBars bars={WAVEFORM_BARS} />}
      />
      {children}
    </Screen>
  );
}
