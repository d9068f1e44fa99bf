import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Target from 'lucide-react-native/icons/target';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LockedView } from '../../components/LockedView';
import { IconTile } from '../../components/ui';

const BENEFITS = [
  { name: 'topic', icon: Target },
  { name: 'time', icon: CalendarClock },
  { name: 'allowance', icon: RotateCcw },
] as const;

const PARTICIPANTS = [
  { icon: UserRound, tone: 'plain' },
  { icon: UserRoundCheck, tone: 'primary' },
] as const;

function CallPreview(): ReactElement {
  return (
    <View className="flex-row gap-2">
      {PARTICIPANTS.map((participant) => (
        <View key={participant.tone} className="flex-1 items-center gap-3 rounded-input bg-inverse-surface py-5">
          <IconTile {...participant} />
          <View className="h-2 w-14 rounded-full bg-secondary" />
        </View>
      ))}
    </View>
  );
}

export function LockedExpertSession(): ReactElement {
  const { t } = useTranslation('expertSession');
  const benefits = BENEFITS.map(({ name, icon }) => ({ icon, ...t(`locked.${name}`, { returnObjects: true }) }));
  return <LockedView feature="expertSession" title={t('locked.title')} benefits={benefits} preview={<CallPreview />} />;
}
