import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Scale from 'lucide-react-native/icons/scale';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconTile, Text, useIsLargeText } from '../../components/ui';
import { PlanBadge } from '../billing/PlanBadge';
import { useTileSubtitles } from './useTileSubtitles';

const TILES = [
  { name: 'cases', feature: 'casePractice', href: '/cases', icon: Puzzle, tone: 'teal' },
  { name: 'negotiation', feature: 'negotiation', href: '/negotiation', icon: Scale, tone: 'primary' },
  { name: 'profileAudit', feature: 'profileAudit', href: '/profile-audit', icon: ScanSearch, tone: 'plum' },
  { name: 'salary', feature: 'salaryLookup', href: '/salary', icon: Banknote, tone: 'success' },
] as const;

export function CoachTiles(): ReactElement {
  const { t } = useTranslation('coach');
  const subtitles = useTileSubtitles();
  const hasTwoColumns = !useIsLargeText();
  return (
    <View className="flex-row flex-wrap gap-2">
      {TILES.map(({ name, feature, href, icon, tone }) => (
        <Card
          key={name}
          variant="filled"
          containerClassName={hasTwoColumns ? 'grow basis-2/5' : 'w-full'}
          className="grow gap-3"
          onPress={() => router.push(href)}
        >
          <View className="flex-row flex-wrap items-start justify-between gap-1">
            <IconTile icon={icon} tone={tone} />
            <PlanBadge feature={feature} />
          </View>
          <View>
            <Text weight="semibold">{t(`tiles.${name}.title`)}</Text>
            <Text variant="small" color="secondary">
              {subtitles[name] ?? t(`tiles.${name}.hint`)}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}
