import Copy from 'lucide-react-native/icons/copy';
import Gauge from 'lucide-react-native/icons/gauge';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LockedView } from '../../components/LockedView';

const BENEFITS = [
  { name: 'scores', icon: Gauge },
  { name: 'rewrites', icon: Copy },
  { name: 'facts', icon: ShieldCheck },
] as const;

export function LockedAudit(): ReactElement {
  const { t } = useTranslation('profileAudit');
  const preview = (
    <View className="gap-3 pt-1">
      {['w-2/5', 'w-3/5', 'w-1/2'].map((widthClassName) => (
        <View key={widthClassName} className="flex-row items-center gap-3">
          <View className="h-9 w-9 rounded-full border-4 border-primary border-l-inverse-surface" />
          <View className="flex-1 gap-2">
            <View className={`h-2 rounded-full bg-background ${widthClassName}`} />
            <View className="h-2 rounded-full bg-inverse-surface" />
          </View>
        </View>
      ))}
    </View>
  );
  const benefits = BENEFITS.map(({ name, icon }) => ({ icon, ...t(`locked.${name}`, { returnObjects: true }) }));
  return <LockedView feature="profileAudit" title={t('heading')} benefits={benefits} preview={preview} />;
}
