import { BOARD_STAGES, groupByStage, type Application, type BoardStage } from '@kerteriz/shared/tracker';
import { router } from 'expo-router';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import {
  ScalePressable,
  Section,
  Text,
  useAnimatedNumber,
  useIsLargeText,
  useIsNarrowScreen,
} from '../../components/ui';
import { colors, MOTION, type ColorToken } from '../../theme';
import { useApplications } from '../tracker/queries';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 40;
const BAR_MOTION = MOTION.figure;
const BAR_STYLE = { alignSelf: 'stretch', marginHorizontal: 4, borderRadius: 8 } as const;

const BAR_COLORS: Record<BoardStage, ColorToken> = {
  saved: 'border',
  applied: 'foreground',
  recruiter: 'foreground',
  hm: 'foreground',
  onsite: 'primary',
  offer: 'primary',
};

interface StageColumnProps {
  stage: BoardStage;
  count: number;
  /** The bar's share of the maximum height, from 0 to 1. */
  fraction: number;
}

const StageColumn = memo(function StageColumn({ stage, count, fraction }: StageColumnProps): ReactElement {
  const { t } = useTranslation('tracker');
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowScreen();
  const displayedCount = useAnimatedNumber(count);
  const height = MIN_BAR_HEIGHT + fraction * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(height, BAR_MOTION) }));
  const backgroundColor = colors[count === 0 ? 'border' : BAR_COLORS[stage]];
  return (
    <ScalePressable
      onPress={() => router.navigate(`/jobs?stage=${stage}`)}
      containerClassName={isLargeText ? 'w-[33.3%] pb-2' : 'flex-1'}
      className="items-center justify-end gap-1"
    >
      <Text weight="semibold">{displayedCount}</Text>
      <Animated.View style={[BAR_STYLE, { backgroundColor }, heightStyle]} />
      <Text
        variant="caption"
        color="secondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        className={isNarrow ? 'tracking-tighter' : ''}
      >
        {t(`shortStages.${stage}`)}
      </Text>
    </ScalePressable>
  );
});

const Pipeline = memo(function Pipeline({ applications }: { applications: Application[] }): ReactElement {
  const { t } = useTranslation('home');
  const groups = groupByStage(applications);
  const highestCount = Math.max(1, ...BOARD_STAGES.map((stage) => groups[stage].length));

  return (
    <Section
      title={t('pipeline.title')}
      detail={t('pipeline.openCount', { openCount: applications.length - groups.closed.length })}
    >
      <View className="-mx-1 flex-row flex-wrap items-end">
        {BOARD_STAGES.map((stage) => {
          const count = groups[stage].length;
          return <StageColumn key={stage} stage={stage} count={count} fraction={count / highestCount} />;
        })}
      </View>
    </Section>
  );
});

/** Updates in a later render, because applications are edited on other screens, which it must not delay. */
export function PipelineChart(): ReactElement | undefined {
  const applications = useDeferredValue(useApplications().data);
  return applications && <Pipeline applications={applications} />;
}
