import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { CompassDial, Text } from '../../components/ui';
import { colors, SHADOWS } from '../../theme';

const DIAL_SIZE = 400;

export function WelcomeBackdrop(): ReactElement {
  return (
    <View aria-hidden className="absolute -right-[72px] top-9">
      <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
        <Defs>
          <RadialGradient id="welcomeGlow">
            <Stop offset={0} stopColor={colors.primary} stopOpacity={0.55} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={DIAL_SIZE / 2} cy={DIAL_SIZE / 2} r={DIAL_SIZE / 2} fill="url(#welcomeGlow)" />
      </Svg>
      <CompassDial size={DIAL_SIZE} color="foreground" className="absolute opacity-15" />
    </View>
  );
}

/** A weak CV line and the coach's answer to it. */
export function WelcomeIllustration(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <View className="grow justify-center gap-3 pb-4">
      <View
        className="max-w-[85%] self-start rounded-card border border-border bg-background px-4 py-3.5"
        style={{ boxShadow: SHADOWS.control, transform: [{ rotate: '-3deg' }] }}
      >
        <Text variant="caption" weight="medium" color="secondary">
          {t('welcome.sampleLabel')}
        </Text>
        <Text weight="medium" className="mt-1">
          {t('welcome.sampleLine')}
        </Text>
      </View>
      <View
        className="max-w-[90%] self-end rounded-hero bg-foreground p-4"
        style={{ boxShadow: SHADOWS.floating, transform: [{ rotate: '2deg' }] }}
      >
        <Text variant="caption" weight="medium" color="primary">
          {t('welcome.coachLabel')}
        </Text>
        <Text weight="medium" color="inverse" className="mt-1">
          {t('welcome.coachLine')}
        </Text>
      </View>
    </View>
  );
}
