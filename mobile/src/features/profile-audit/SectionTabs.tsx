import { PROFILE_SECTIONS, type ProfileAudit, type ProfileSection } from '@kerteriz/shared/profile-audit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { playHaptic, ScalePressable, ScoreRing, Text, useIsLargeText } from '../../components/ui';

interface SectionTabsProps {
  audit: ProfileAudit;
  selectedSection: ProfileSection;
  onSelect: (section: ProfileSection) => void;
}

export function SectionTabs({ audit, selectedSection, onSelect }: SectionTabsProps): ReactElement {
  const { t } = useTranslation('profileAudit');
  const isStacked = useIsLargeText();

  function selectSection(section: ProfileSection): void {
    playHaptic('select');
    onSelect(section);
  }

  return (
    <View role="tablist" aria-label={t('title')} className={`gap-2 ${isStacked ? '' : 'flex-row'}`}>
      {PROFILE_SECTIONS.map((section) => {
        const label = t(`sections.${section}`);
        const isSelected = section === selectedSection;
        const stateClasses = isSelected ? 'border-foreground bg-background' : 'border-surface bg-surface';
        return (
          <ScalePressable
            key={section}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectSection(section)}
            containerClassName={isStacked ? '' : 'flex-1'}
            className={`items-center gap-2 rounded-card border-2 py-3 ${isStacked ? 'flex-row px-3' : ''} ${stateClasses}`}
          >
            <ScoreRing score={audit[section].score} label={t('result.score', { section: label })} />
            <Text variant="small" weight="semibold" color={isSelected ? 'foreground' : 'secondary'}>
              {label}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}
