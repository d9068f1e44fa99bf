import ChartColumnDecreasing from 'lucide-react-native/icons/chart-column-decreasing';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LockedView, UpgradeButton } from '../../components/LockedView';
import { Screen } from '../../components/Screen';
import { PreviewBars } from '../../components/ui';
import { BandTrack } from '../pay/BandTrack';

const BENEFITS = [
  { name: 'payroll', icon: ChartColumnDecreasing },
  { name: 'batna', icon: Scale },
  { name: 'scripts', icon: MessageSquareQuote },
] as const;

const MONTH_BARS = [72, 70, 62, 58, 48, 48, 50, 52, 52, 52, 52, 52].map((height, index) => ({
  height,
  isHighlighted: index === 0,
}));

export function LockedNegotiationScreen(): ReactElement {
  const { t } = useTranslation('negotiation');
  const preview = (
    <View className="gap-4">
      <PreviewBars bars={MONTH_BARS} />
      <BandTrack markerPercent={28} trackColor="inverse-surface" />
    </View>
  );
  return (
    <Screen title={t('title')} footer={<UpgradeButton feature="negotiation" />}>
      <LockedView
        feature="negotiation"
        title={t('locked.title')}
        preview={preview}
        benefits={BENEFITS.map(({ name, icon }) => ({ icon, ...t(`locked.${name}`, { returnObjects: true }) }))}
      />
    </Screen>
  );
}
