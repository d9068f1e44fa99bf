import ChartColumnDecreasing from 'lucide-react-native/icons/chart-column-decreasing';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LockedView, UpgradeButton } from '../../components/LockedView';
import { Screen } from '../../components/Screen';
import { BandTrack } from '../pay/BandBar';

const BENEFITS = [
  { name: 'payroll', icon: ChartColumnDecreasing },
  { name: 'batna', icon: Scale },
  { name: 'scripts', icon: MessageSquareQuote },
] as const;

const PREVIEW_BAR_HEIGHTS = [72, 70, 62, 58, 48, 48, 50, 52, 52, 52, 52, 52];

export function LockedNegotiationScreen(): ReactElement {
  const { t } = useTranslation('negotiation');
  const preview = (
    <View className="gap-4 pt-2">
      <View className="flex-row items-end gap-1">
        {PREVIEW_BAR_HEIGHTS.map((height, index) => (
          <View
            key={index}
            className={`flex-1 rounded-md ${index === 0 ? 'bg-primary' : 'bg-inverse-surface'}`}
            style={{ height }}
          />
        ))}
      </View>
      <BandTrack markerPercent={28} trackColor="inverse-surface" />
    </View>
  );
  return (
    <Screen title={t('title')} footer={<UpgradeButton feature="negotiation" />}>
      <LockedView
        feature="negotiation"
        title={t('locked.title')}
        preview={preview}
        benefits={BENEFITS.map(({ name, icon }) => ({
          icon,
          title: t(`locked.${name}.title`),
          subtitle: t(`locked.${name}.subtitle`),
        }))}
      />
    </Screen>
  );
}
