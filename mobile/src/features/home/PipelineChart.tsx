import { BOARD_STAGES, groupByStage, type Application, type BoardStage } from '@kerteriz/shared/tracker';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ScalePressable, Section, Text } from '../../components/ui';
import { colors, MOTION, type ColorToken } from '../../theme';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 40;
const BAR_MOTION = MOTION.figure;

const BAR_COLORS: Record<BoardStage, ColorToken> = {
  saved: 'border',
  applied: 'foreground',
  recruiter: 'foreground',
  hm: 'foreground',
  onsite: 'primary',
  offer: 'primary',
};

function StageBar({ fraction, color }: { fraction: number; color: ColorToken }): ReactElement {
  const height = MIN_BAR_HEIGHT + fraction * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(height, BAR_MOTION) }));
  return (
    <Animated.View style={[{ alignSelf: 'stretch', borderRadius: 10, backgroundColor: colors[color] }, heightStyle]} />
  );
}

export const PipelineChart = memo(function PipelineChart({
  applications,
}: {
  applications: Application[];
}): ReactElement {
  const { t } = useTranslation(['home', 'tracker']);
  const groups = groupByStage(applications);
  const highestCount = Math.max(1, ...BOARD_STAGES.map((stage) => groups[stage].length));
  return (
    <Section
      title={t('pipeline.title')}
      detail={t('pipeline.openCount', { openCount: applications.length - groups.closed.length })}
    >
      <View className="flex-row flex-wrap items-end gap-0.5">
        {BOARD_STAGES.map((stage) => {
          const count = groups[stage].length;
          return (
            <ScalePressable
              key={stage}
              onPress={() => router.navigate(`/jobs?stage=${stage}`)}
              containerClassName="grow"
              className="min-w-10 items-center justify-end gap-1 px-px"
            >
              <Text weight="semibold">{count}</Text>
              <StageBar fraction={count / highestCount} color={count === 0 ? 'border' : BAR_COLORS[stage]} />
              <Text variant="caption" color="secondary">
                {t(`tracker:shortStages.${stage}`)}
              </Text>
            </ScalePressable>
          );
        })}
      </View>
    </Section>
  );
});
