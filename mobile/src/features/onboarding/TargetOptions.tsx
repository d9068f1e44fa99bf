import { CAREER_TARGETS, type CareerTarget } from '@kerteriz/shared/career';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Shuffle from 'lucide-react-native/icons/shuffle';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionCard, type ChoiceGroupProps, type IconGlyph } from '../../components/ui';

const TARGET_ICONS: Record<CareerTarget, IconGlyph> = {
  new_job: BriefcaseBusiness,
  promotion: TrendingUp,
  switch: Shuffle,
  first_job: GraduationCap,
};

export function TargetOptions({
  label,
  value,
  onChange,
}: Omit<ChoiceGroupProps<CareerTarget>, 'options'>): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {CAREER_TARGETS.map((target) => (
        <OptionCard
          key={target}
          icon={TARGET_ICONS[target]}
          title={t(`targets.${target}.title`)}
          subtitle={t(`targets.${target}.subtitle`)}
          isSelected={target === value}
          onPress={() => onChange(target)}
        />
      ))}
    </View>
  );
}
