import { formatDate, formatLira, getIstanbulMonth } from '@kerteriz/shared/locale';
import type { MonthlyAmount } from '@kerteriz/shared/logbook';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { AnimatedItem, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { colors } from '../../theme';
import { calculateChartGeometry, CHART_HEIGHT, type ChartGeometry } from './chartGeometry';

const AXIS_HEIGHT = 22;
const LINE_STYLES = {
  nominal: { fill: 'none', stroke: colors.foreground, strokeWidth: 2.5, strokeLinejoin: 'round' },
  real: { fill: 'none', stroke: colors.marker, strokeWidth: 2, strokeLinejoin: 'round', strokeDasharray: '4 3' },
} as const;

export function LegendItem({ series, label }: { series: keyof typeof LINE_STYLES; label: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Svg width={18} height={4}>
        <Path d="M0 2H18" {...LINE_STYLES[series]} />
      </Svg>
      <Text variant="caption" weight="medium" className="shrink">
        {label}
      </Text>
    </View>
  );
}

function Plot({ geometry, width }: { geometry: ChartGeometry; width: number }): ReactElement {
  return (
    <>
      <Svg width={width} height={CHART_HEIGHT}>
        <Path d={geometry.areaPath} fill={colors['primary-tint']} />
        {geometry.realPath !== '' && <Path d={geometry.realPath} {...LINE_STYLES.real} />}
        <Path d={geometry.nominalPath} {...LINE_STYLES.nominal} />
        <Circle {...geometry.endPoint} r={5} fill={colors.primary} stroke={colors.foreground} strokeWidth={2} />
      </Svg>
      {geometry.yearLabels.map(({ year, x }) => (
        <Text
          key={year}
          variant="caption"
          color="secondary"
          maxFontSizeMultiplier={1.3}
          className="absolute"
          style={{ left: x, top: CHART_HEIGHT + 4 }}
        >
          {year}
        </Text>
      ))}
    </>
  );
}

interface SalaryChartProps {
  /** Oldest first; at least one. */
  salaries: MonthlyAmount[];
  realSalaries: MonthlyAmount[];
}

export function SalaryChart({ salaries, realSalaries }: SalaryChartProps): ReactElement {
  const { t } = useTranslation('logbook');
  const language = useLanguage();
  const [width, setWidth] = useState(0);
  const description = salaries
    .map(({ month, amount }) => `${formatDate(month, language, 'monthYear')} ${formatLira(amount, language)}`)
    .join('; ');
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('salary.title')}: ${description}`}
      style={{ height: CHART_HEIGHT + AXIS_HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <AnimatedItem key={description}>
          <Plot
            width={width}
            geometry={calculateChartGeometry(salaries, realSalaries, getIstanbulMonth(new Date()), width)}
          />
        </AnimatedItem>
      )}
    </View>
  );
}
