import { SECTION_LABELS, type OutlineSection } from '@kerteriz/shared/cv-editor';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile, Text, useIsLargeText } from '../../../components/ui';
import { getAppLanguage } from '../../../locales';
import { SECTION_ICONS } from '../sectionIcons';

export function getSectionLabel({ heading, section }: OutlineSection): string {
  return heading?.text ?? SECTION_LABELS[section][getAppLanguage()];
}

export function SectionTitle({ section }: { section: OutlineSection }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className="min-h-11 shrink grow flex-row items-center gap-3">
      {!isLargeText && <IconTile icon={SECTION_ICONS[section.section]} tone="tint" />}
      <Text weight="semibold" className="flex-1">
        {getSectionLabel(section)}
      </Text>
    </View>
  );
}
