import { getMonthlyLimit, getRequiredPlan } from '@kerteriz/shared/plans';
import Banknote from 'lucide-react-native/icons/banknote';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LockedView } from '../../components/LockedView';
import { BandTrack } from './BandTrack';

const BENEFITS = [
  { name: 'coverage', icon: MapPin },
  { name: 'amounts', icon: Banknote },
  { name: 'position', icon: LocateFixed },
] as const;

export function LockedSalaryView(): ReactElement {
  const { t } = useTranslation('pay');
  const limit = getMonthlyLimit(getRequiredPlan('salaryLookup'), 'salaryLookups');
  return (
    <LockedView
      feature="salaryLookup"
      title={t('locked.title')}
      preview={<BandTrack markerPercent={38} trackColor="inverse-surface" />}
      benefits={BENEFITS.map(({ name, icon }) => ({
        icon,
        title: t(`locked.${name}.title`),
        subtitle: t(`locked.${name}.subtitle`, { limit }),
      }))}
    />
  );
}
