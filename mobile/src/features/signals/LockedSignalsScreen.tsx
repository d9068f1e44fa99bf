import FileText from 'lucide-react-native/icons/file-text';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LockedView, UpgradeButton } from '../../components/LockedView';
import { Screen } from '../../components/Screen';
import { IconTile } from '../../components/ui';

const BENEFITS = [
  { name: 'risk', icon: TriangleAlert, tone: 'danger' },
  { name: 'filings', icon: FileText, tone: 'info' },
  { name: 'trends', icon: TrendingUp, tone: 'teal' },
] as const;

function FeedPreview(): ReactElement {
  return (
    <View className="gap-2">
      {BENEFITS.map(({ name, icon, tone }) => (
        <View key={name} className="flex-row items-center gap-3 rounded-input bg-inverse-surface p-2">
          <IconTile icon={icon} tone={tone} />
          <View className="flex-1 gap-2">
            <View className="h-2 w-4/5 rounded-full bg-inverse-secondary" />
            <View className="h-2 w-2/5 rounded-full bg-secondary" />
          </View>
        </View>
      ))}
    </View>
  );
}

export function LockedSignalsScreen(): ReactElement {
  const { t } = useTranslation('signals');
  const benefits = BENEFITS.map(({ name, icon }) => ({ icon, ...t(`locked.${name}`, { returnObjects: true }) }));
  return (
    <Screen title={t('title')} footer={<UpgradeButton feature="signals" />}>
      <LockedView feature="signals" title={t('locked.title')} benefits={benefits} preview={<FeedPreview />} />
    </Screen>
  );
}
